import { Param } from '@nestjs/common';
import { idSchema } from '@organizer/shared';

export const IdParam = (name = 'id'): ParameterDecorator => Param(name, { schema: idSchema });

import { applyDecorators, HttpCode, HttpStatus } from '@nestjs/common';
import { ApiOperation, ApiResponse } from '@nestjs/swagger';
import { apiErrorSchema } from '@organizer/shared';
import type { z } from 'zod';

/** Sets a route's status, and describes it and its answer for OpenAPI. Without a schema it answers 204. */
export function Answers(summary: string, schema?: z.ZodType, status = HttpStatus.OK): MethodDecorator {
  const success = schema ? status : HttpStatus.NO_CONTENT;
  return applyDecorators(
    HttpCode(success),
    ApiOperation({ summary }),
    ApiResponse({ status: success, standardSchema: schema }),
    ApiResponse({ status: 'default', description: 'A refusal', standardSchema: apiErrorSchema }),
  );
}

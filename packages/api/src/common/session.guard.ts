import {
  applyDecorators,
  type CanActivate,
  createParamDecorator,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiSecurity } from '@nestjs/swagger';
import type { Request } from 'express';
import { type Caller, SessionsService } from '../modules/sessions/sessions.service';

export type SignedRequest = Request & { caller?: Caller };

const NeedsNoSession = Reflector.createDecorator<true>();

/** Marks a route that needs no session, for the guard and for OpenAPI. Every other route needs one. */
export const OpenToAll = (): MethodDecorator => applyDecorators(NeedsNoSession(true), ApiSecurity({}));

export const SignedIn = createParamDecorator(
  (_: unknown, context: ExecutionContext) => context.switchToHttp().getRequest<SignedRequest>().caller,
);

@Injectable()
export class SessionGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.get(NeedsNoSession, context.getHandler())) return true;
    const request = context.switchToHttp().getRequest<SignedRequest>();
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.caller = await this.sessions.identify(token);
    return true;
  }
}

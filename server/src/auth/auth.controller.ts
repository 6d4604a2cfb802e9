import {
  Body,
  Controller,
  HttpCode,
  HttpStatus,
  Ip,
  Post,
  StandardSchemaValidationPipe,
  UsePipes,
} from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { ApiErrors } from '../errors/api-errors.decorator.js';
import { createValidationException } from '../validation/issue.util.js';
import { Public } from './auth.decorator.js';
import {
  type RequestCodeRequest,
  requestCodeRequestSchema,
  type RequestCodeResponse,
  requestCodeResponseSchema,
  type VerifyRequest,
  verifyRequestSchema,
  type VerifyResponse,
  verifyResponseSchema,
} from './auth.dto.js';
import { AuthService } from './auth.service.js';

@UsePipes(new StandardSchemaValidationPipe({ exceptionFactory: createValidationException }))
@Controller('auth')
export class AuthController {
  constructor(private readonly authService: AuthService) {}

  @Post('request-code')
  @Public()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ description: 'The code was sent', standardSchema: requestCodeResponseSchema })
  @ApiErrors('invalid_request', 'rate_limited', 'mail_unavailable')
  requestCode(
    @Body({ schema: requestCodeRequestSchema }) body: RequestCodeRequest,
    @Ip() ipAddress: string,
  ): Promise<RequestCodeResponse> {
    return this.authService.requestCode(body.email, ipAddress);
  }

  @Post('verify')
  @Public()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ description: 'The code was correct', standardSchema: verifyResponseSchema })
  @ApiErrors('invalid_request', 'invalid_code', 'expired_code')
  verifyCode(@Body({ schema: verifyRequestSchema }) body: VerifyRequest): Promise<VerifyResponse> {
    return this.authService.verifyCode(body);
  }
}

import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import manifest from '../../../package.json';

/** The document is made from the routes and their zod schemas when it is first asked for. */
export function publishOpenApi(app: INestApplication): void {
  const about = new DocumentBuilder()
    .setTitle('Voice Task Organizer')
    .setVersion(manifest.version)
    .addBearerAuth({ type: 'http', scheme: 'bearer', bearerFormat: 'opaque' })
    .addSecurityRequirements('bearer')
    .build();
  SwaggerModule.setup('openapi', app, () => SwaggerModule.createDocument(app, about), {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
    useGlobalPrefix: true,
  });
}

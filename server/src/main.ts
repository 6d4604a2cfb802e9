import { createApp } from './app.factory.js';
import { type Environment, environmentConfig } from './config/environment.config.js';

const app = await createApp();
const { PORT, HOST } = app.get<Environment>(environmentConfig.KEY);
app.enableShutdownHooks();
await app.listen(PORT, HOST);

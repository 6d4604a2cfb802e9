/** The test stack's addresses. They differ from development's, so that both can run at once. */
export const PREVIEW_URL = 'http://localhost:5273';
export const SMTP_URL = 'smtp://127.0.0.1:1125';
export const BACKEND_URLS = { apiUrl: 'http://127.0.0.1:3100', inboxUrl: 'http://127.0.0.1:1180' };

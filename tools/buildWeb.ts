import { buildWebApp } from './web/buildWebApp';

buildWebApp(process.env.WEB_DIR ?? 'dist/web');

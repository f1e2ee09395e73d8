import type { Api, ServerContext } from '@/server/context';

export async function layerRoutes(_app: Api, _context: ServerContext): Promise<void> {}

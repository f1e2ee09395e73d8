import type { Api, ServerContext } from '@/server/context';

export async function syncRoutes(_app: Api, _context: ServerContext): Promise<void> {}

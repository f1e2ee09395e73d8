import type { Api, ServerContext } from '@/server/context';

export async function regionRoutes(_app: Api, _context: ServerContext): Promise<void> {}

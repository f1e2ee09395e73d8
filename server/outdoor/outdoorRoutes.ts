import type { Api, ServerContext } from '@/server/context';

export async function outdoorRoutes(_app: Api, _context: ServerContext): Promise<void> {}

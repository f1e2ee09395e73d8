// The entry of a child process. It draws one block for each message from RenderPool.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { RenderJob, RenderReply } from './block';
import { BlockPainter } from './render/BlockPainter';

const symbolFolder = mkdtempSync(join(tmpdir(), 'outdoor-symbols-'));
process.on('exit', () => rmSync(symbolFolder, { recursive: true, force: true }));
for (const ending of ['disconnect', 'SIGINT', 'SIGTERM']) process.on(ending, () => process.exit());

let painter: BlockPainter | undefined;

async function answer({ regions, block }: RenderJob): Promise<RenderReply> {
  try {
    painter ??= new BlockPainter(regions, symbolFolder);
    return { tiles: await painter.paintTiles(block) };
  } catch (error) {
    return { error: String(error) };
  }
}

process.on('message', async (job: RenderJob) => process.send?.(await answer(job), () => undefined));

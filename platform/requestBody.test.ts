import { expect, test } from 'vitest';
import { finish } from '@/core/steps';
import { requestBody } from './requestBody.web';

test.each(['', 'a'])(
  'a long text that starts with "%s" is sent whole, emoji and all',
  async (lead) => {
    const text = lead + '🏔'.repeat(600_000);
    const sent = await (finish(requestBody(text)) as Blob).text();
    expect(sent === text).toBe(true);
  },
);

test('a long file is sent byte for byte', async () => {
  const bytes = Uint8Array.from({ length: 1_200_001 }, (_, index) => index % 251);
  const sent = await (finish(requestBody(bytes)) as Blob).arrayBuffer();
  expect(Buffer.from(sent).equals(bytes)).toBe(true);
});

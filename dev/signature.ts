import axios from 'axios';
import {readFileSync} from 'node:fs';
import path from 'node:path';

/** Answers a signature link as its page does. It signs, unless `answer` says otherwise. */
export async function answerStatement(
  apiUrl: string,
  shareToken: string,
  answer: {name: string; decision?: 'dispute'; comment?: string},
): Promise<void> {
  const image = readFileSync(path.join(__dirname, 'signature.png'), 'base64');
  await axios.post(`${apiUrl}/s/${shareToken}/sign`, {
    signature: `data:image/png;base64,${image}`,
    ...answer,
  });
}

import { urlOf } from '../addresses';

export async function newestCode(email: string): Promise<string> {
  const inbox = await fetch(
    `${urlOf('inbox')}/mail/${encodeURIComponent(email)}`,
  );
  const [{ code }] = (await inbox.json()) as { code: string }[];
  return code;
}

import { AppError } from '../../core/model/appError';
import { parseTemplate } from '../../core/template/parseTemplate';
import type { Template } from '../../core/template/template';
import { getEntryName, normalizePath } from '../../core/vault/vaultPath';
import { ignoreErrorCodes, type VaultAccess } from './vaultAccess';

const MAX_TEMPLATE_BYTE_COUNT = 100_000;

function decodeTemplate(bytes: Uint8Array, fileName: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new AppError('templateEncodingUnsupported', `${fileName} is not UTF-8`, { fileName });
  }
}

export async function readTemplate(
  { vaultStore, bookmark }: VaultAccess,
  templatePath: string,
): Promise<Template> {
  const parameters = { fileName: getEntryName(templatePath) };
  const path = normalizePath(templatePath);
  const bytes =
    path && (await ignoreErrorCodes(vaultStore.readFile(bookmark, path), 'fileMissing'));
  if (!path || !bytes) {
    throw new AppError('templateMissing', `template ${templatePath} does not exist`, parameters);
  }
  if (bytes.length > MAX_TEMPLATE_BYTE_COUNT) {
    const message = `${bytes.length} bytes exceed MAX_TEMPLATE_BYTE_COUNT ${MAX_TEMPLATE_BYTE_COUNT}`;
    throw new AppError('templateTooLarge', message, parameters);
  }
  return parseTemplate(path, decodeTemplate(bytes, parameters.fileName));
}

import type { Page } from '../../core/model/page';
import { redactPage } from '../../core/redaction/redactPage';
import { listLineRegions, type TextRegion } from '../../core/redaction/suggestions/textRegions';
import { readRedactionInput } from '../processing/readRecognition';
import type { Runtime } from '../runtime';

export async function loadVisibleLines({ services }: Runtime, page: Page): Promise<TextRegion[]> {
  return listLineRegions(redactPage(await readRedactionInput(services.fileStorage, page)).text);
}

import { copyFileSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'yaml';
import { readPdf } from '../../test/readers/readPdf';
import { createInputDirectory, runCommandLine } from '../../test/support/runCommandLine';

const SAVE_COMMAND = 'save --vault vault --mode photo --recognition pages.json';

const LINES = ['Acme GmbH', 'Datum 04.03.2025', 'Kundennummer 88410237'].map((text, lineIndex) => ({
  text,
  x: 0.1,
  y: 0.1 + 0.3 * lineIndex,
  width: 0.6,
  height: 0.04,
}));

/** `pages.json` starts with a byte order mark. */
async function prepareDirectory() {
  const directory = await createInputDirectory();
  const pagesJson = JSON.stringify([{ width: 60, height: 80, lines: LINES }]);
  writeFileSync(join(directory, 'pages.json'), `\ufeff${pagesJson}`);
  mkdirSync(join(directory, 'vault/.obsidian'), { recursive: true });
  writeFileSync(join(directory, 'vault/Bill.md'), '---\ndate:\namount:\n---\n');
  return directory;
}

describe('the save command', () => {
  it('prints the paths and the properties of the note that it writes', async () => {
    const directory = await prepareDirectory();

    const { results } = runCommandLine(
      directory,
      `${SAVE_COMMAND} --template Bill.md --title Rent --locale de_DE --set amount=1.250 page.jpg`,
    );

    expect(results).toEqual([
      {
        pdfPath: '2025-03-04 Rent.pdf',
        notePath: '2025-03-04 Rent.md',
        properties: [
          { key: 'date', value: '2025-03-04', source: 'rules', isFound: true },
          { key: 'amount', value: 1250, source: 'user', isFound: true },
        ],
      },
    ]);
    const note = readFileSync(join(directory, 'vault', results[0].notePath), 'utf8');
    expect(parse(note.split('---')[1])).toEqual({ date: '2025-03-04', amount: 1250 });
  });

  it('leaves the text under --redact out of the PDF', async () => {
    const directory = await prepareDirectory();

    const { results } = runCommandLine(
      directory,
      `${SAVE_COMMAND} --redact 1:0,0.6,1,0.3 page.jpg`,
    );

    const [{ text }] = readPdf(readFileSync(join(directory, 'vault', results[0].pdfPath))).pages;
    expect(text.match(/\S+/g)).toEqual(['Acme', 'GmbH', 'Datum', '04.03.2025']);
  });

  it('reads a PDF whose name ends in .jpg', async () => {
    const directory = await prepareDirectory();
    const { results } = runCommandLine(directory, `${SAVE_COMMAND} page.jpg`);
    copyFileSync(join(directory, 'vault', results[0].pdfPath), join(directory, 'document.jpg'));

    expect(runCommandLine(directory, `${SAVE_COMMAND} document.jpg`)).toMatchObject({
      status: 0,
      results: [{ pdfPath: '2025-03-04 Acme GmbH 2.pdf' }],
    });
  });

  it('exits with 1 and writes nothing when one INPUT is unreadable', async () => {
    const directory = await prepareDirectory();
    writeFileSync(join(directory, 'notes.jpg'), 'text');

    expect(runCommandLine(directory, `${SAVE_COMMAND} page.jpg notes.jpg`)).toEqual({
      status: 1,
      results: [],
      stderr: expect.stringContaining('“notes.jpg” can’t be read'),
    });
    expect(readdirSync(join(directory, 'vault'))).toEqual(['.obsidian', 'Bill.md']);
  });
});

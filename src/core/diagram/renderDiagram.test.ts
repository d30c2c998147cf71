import { PALETTE } from '../../../test/diagram/palette';
import { formatLabel } from './labelText';
import { renderDiagram } from './renderDiagram';

async function renderLabelText(text: string) {
  const { svg } = await renderDiagram(`flowchart TD\nA[${formatLabel(text)}]`, PALETTE);
  return svg.replace(/<[^>]*>/g, '');
}

afterEach(() => jest.restoreAllMocks());

describe('renderDiagram', () => {
  it('draws markup in a label as text', async () => {
    expect(await renderLabelText('<b>`a`</b> <%')).toBe('&lt;b&gt;`a`&lt;/b&gt; &lt;%');
  });

  it('wraps emoji and CJK without Intl.Segmenter, which Hermes lacks', async () => {
    const segmenterSpy = jest.spyOn(Intl, 'Segmenter');
    const text = '請求書を確認する👨‍👩‍👧'.repeat(3);

    expect(await renderLabelText(text)).toBe(text);
    expect(segmenterSpy).not.toHaveBeenCalled();
  });
});

import './chooser.css';

export interface Choice {
  title: string;
  description: string;
  /** Without one, the row shows a folder icon. */
  imageUrl?: string;
}

function createNode<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const node = Object.assign(document.createElement(tag), properties);
  node.append(...children);
  return node;
}

function createRow({ title, description, imageUrl }: Choice): HTMLButtonElement {
  return createNode(
    'button',
    { className: 'choice', value: title },
    imageUrl ? createNode('img', { src: imageUrl, alt: '' }) : createNode('i', {}),
    createNode('strong', {}, title),
    createNode('small', {}, description),
  );
}

/** A modal list outside the app, where a phone shows a system screen. Resolves to null on cancel. */
export function showChooser<Item extends Choice>(
  heading: string,
  choices: Item[],
): Promise<Item | null> {
  const form = createNode(
    'form',
    { method: 'dialog', tabIndex: -1, autofocus: true },
    createNode('h2', {}, heading),
    createNode('small', {}, 'A phone shows its own screen here.'),
    ...choices.map(createRow),
    createNode('button', { className: 'cancel', value: 'Cancel' }, 'Cancel'),
  );
  const dialog = createNode('dialog', { className: 'dev-chooser', ariaLabel: heading }, form);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(choices.find(({ title }) => title === dialog.returnValue) ?? null);
    });
  });
}

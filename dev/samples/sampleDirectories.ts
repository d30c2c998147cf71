const BILL_TEMPLATE = `---
date: "{{date}}"
payee:
amount:
due:
tags: [bills]
---
# {{title}}

- [ ] Pay this bill
`;

const LETTER_TEMPLATE = `---
date: "{{date}}"
sender:
answered: false
tags: [letters]
---
# {{title}}
`;

const RECEIPT_TEMPLATE = `---
date: <% tp.date.now("YYYY-MM-DD") %>
store:
amount:
tags: [receipts]
---
# <% tp.file.title %>

<%* tR += await tp.system.prompt("What was it for?") %>
`;

/** The directories that the picker offers, with the text of their files by path. */
export const SAMPLE_DIRECTORIES = {
  'Personal vault': {
    '.obsidian/app.json': JSON.stringify({
      attachmentFolderPath: 'Attachments/2025',
      newFileLocation: 'folder',
      newFileFolderPath: 'Inbox',
    }),
    '.obsidian/core-plugins.json': JSON.stringify({ templates: true }),
    '.obsidian/templates.json': JSON.stringify({ folder: 'Templates' }),
    '.obsidian/types.json': JSON.stringify({
      types: { date: 'date', due: 'date', amount: 'number', answered: 'checkbox', tags: 'tags' },
    }),
    'Attachments/2025/Meter readings.csv': 'month,kWh\nJanuary,27\nFebruary,21\n',
    'Finance/Budget.md': '# Budget\n\nCompare electricity tariffs in spring.\n',
    'Inbox/Shopping list.md': '- [ ] Wood screws\n- [ ] Masking tape\n',
    'Projects/Web shop.md': '# Web shop\n\nNotes from the planning meeting.\n',
    'Templates/Bill.md': BILL_TEMPLATE,
    'Templates/Letter.md': LETTER_TEMPLATE,
    'Templates/Receipt.md': RECEIPT_TEMPLATE,
  },
  'Empty folder': {},
} satisfies Record<string, Record<string, string>>;

export type SampleDirectoryName = keyof typeof SAMPLE_DIRECTORIES;

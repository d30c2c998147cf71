import { z } from 'zod';
import { propertyTypeSchema } from './property';

/** `suggested` is the language model's title, and `custom` is one that the user typed. */
const titleKindSchema = z.enum([
  'firstLine',
  'subject',
  'companyAndSubject',
  'suggested',
  'custom',
]);
export type TitleKind = z.infer<typeof titleKindSchema>;

/** What a Filing keeps about its sender, so that the sender's next document can be matched. */
export const senderSchema = z.object({
  /** As the user spelled it, otherwise as the document did. */
  companyName: z.string().nullable(),
  isCompanyNameEdited: z.boolean(),
  /** The printed name and the payment code's payee, without case, punctuation and legal form. */
  nameKeys: z.array(z.string()),
  /** Tax and creditor numbers. Never an IBAN: direct-debit bills print the customer's own. */
  identifiers: z.array(z.string()),
  /** A directory that the user did not choose follows the vault's settings for the next document. */
  isPdfDirectoryChosen: z.boolean(),
  isNoteDirectoryChosen: z.boolean(),
  titleKind: titleKindSchema,
  /** A custom title can contain these two, and the next title gets the next document's. */
  subject: z.string().nullable(),
  invoiceNumber: z.string().nullable(),
  /** The tags, lists and texts that the user chose, and that hold for the next document too. */
  reusableProperties: z.array(
    z.object({
      key: z.string(),
      type: propertyTypeSchema,
      value: z.union([z.string(), z.array(z.string())]),
    }),
  ),
});
export type Sender = z.infer<typeof senderSchema>;

import type { PropertyType } from '../model/property';
import { mapPropertyToField } from './mapPropertyToField';

describe('mapPropertyToField', () => {
  it.each<[string, PropertyType, string]>([
    ['Betrag', 'number', 'totalAmount'],
    ['amount', 'text', 'totalAmount'],
    ['totalAmount', 'number', 'totalAmount'],
    ['Amount (EUR)', 'number', 'totalAmount'],
    ['amount_due', 'number', 'totalAmount'],
    ['Fällig', 'date', 'dueDate'],
    ['faellig_am', 'date', 'dueDate'],
    ['due_date', 'date', 'dueDate'],
    ['date', 'datetime', 'date'],
    ['invoice-date', 'date', 'date'],
    ['date de facture', 'date', 'date'],
    ['payee', 'text', 'companyName'],
    ['Vendor name', 'list', 'companyName'],
    ['invoice_no', 'text', 'invoiceNumber'],
    ['Rechnungsnummer', 'text', 'invoiceNumber'],
    ['Währung', 'text', 'currency'],
    ['IBAN', 'text', 'iban'],
    ['title', 'text', 'title'],
    ['note_title', 'text', 'title'],
  ])('maps the key "%s" of type %s to %s', (key, type, fieldName) => {
    expect(mapPropertyToField({ key, type })).toBe(fieldName);
  });

  it.each<[string, PropertyType]>([
    ['created', 'date'],
    ['date created', 'date'],
    ['date_paid', 'date'],
    ['tax_amount', 'number'],
    ['unit price', 'number'],
    ['total', 'checkbox'],
    ['from', 'date'],
    ['company_address', 'text'],
    ['constructor', 'text'],
    ['', 'text'],
  ])('maps the key "%s" of type %s to no field', (key, type) => {
    expect(mapPropertyToField({ key, type })).toBeNull();
  });
});

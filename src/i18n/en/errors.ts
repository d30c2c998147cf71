import type { ErrorCode } from '../../core/model/appError';

export const errors: Record<ErrorCode, string> = {
  accessLost: 'The folder can’t be opened. Reconnect it and try again.',
  writeRefused: 'The folder doesn’t allow saving here. Reconnect it, or choose another folder.',
  diskFull: 'There isn’t enough free space. Free up some space and try again.',
  fileExists: 'A file with this name has just appeared. Try again to save under a new name.',
  fileMissing: 'The file was moved or deleted.',
  fileOffloaded: 'The file is only in your cloud storage right now. Download it and try again.',
  noDestination: 'Choose a folder to save into.',
  destinationExists:
    '“{{displayName}}” is already one of your folders. Switch to it, or choose another one.',
  destinationRemoved: 'Its folder was removed from Scan Notes. The files are still in that folder.',
  invalidFileName: 'This file name can’t be used. Enter another one.',
  invalidDirectory: 'Files can’t be saved in this folder. Choose another one.',
  invalidPropertyValue: '“{{value}}” doesn’t fit the property “{{key}}”.',
  templateMissing: 'The template “{{fileName}}” was moved or deleted. Choose another one.',
  templateInvalid:
    'The properties of “{{fileName}}” can’t be read. Check line {{lineNumber}} of the template.',
  templateTooLarge: '“{{fileName}}” is too large to use as a template.',
  templateEncodingUnsupported:
    '“{{fileName}}” isn’t saved as UTF-8 text. Save it as UTF-8 and try again.',
  cameraFailed: 'The camera didn’t start. Try again.',
  scannerUnavailable: 'The document scanner isn’t available, so the plain camera is used.',
  unsupportedFile: '“{{fileName}}” isn’t an image or a PDF.',
  unreadableFile: '“{{fileName}}” can’t be read. It may be damaged, or not an image or a PDF.',
  emptyFile: '“{{fileName}}” is empty.',
  fileTooLarge: '“{{fileName}}” is larger than 1 GB.',
  imageTooLarge: '“{{fileName}}” is larger than 250 megapixels.',
  passwordRequired: '“{{fileName}}” is locked and needs its password.',
  passwordIncorrect: 'That isn’t the password of “{{fileName}}”.',
  pageLimitExceeded: 'A document can have up to 200 pages. Pages left out: {{omittedPageCount}}.',
  pageUnreadable:
    'Page {{pageNumber}} couldn’t be prepared. Check that there is free space, then retry, rescan or delete it.',
  recognitionFailed: 'The text of page {{pageNumber}} couldn’t be read, so it won’t be searchable.',
  qrReadingFailed: 'The page couldn’t be checked for QR codes. Try again.',
  sharingFailed: 'Sharing didn’t work. Try again.',
  interrupted: 'Saving was interrupted. Nothing was lost. Try again.',
  cancelled: 'Cancelled.',
  unexpected: 'Something went wrong. Nothing was lost. Try again.',
};

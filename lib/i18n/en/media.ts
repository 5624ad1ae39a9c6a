export const media = {
  unnamed: 'That file',
  tooLarge: '{{name}} is larger than {{limit}} MB, so nothing was added. Choose a smaller file.',
  notImage: '{{name}} is not an image that can be read here, so nothing was added. Choose a JPEG or PNG.',
  notPdf: '{{name}} is not a PDF, so nothing was added.',
  noPhoto: 'The camera gave no photo. Try again, or choose an image.',
  badId: 'A file has a name that cannot be stored.',
  notStored: 'The file could not be written. Free some storage on this device and try again.',
  pdfFileName: 'Attachment.pdf',
  missing: 'This file is not on this device.',
  notWebLink: 'Only http and https links can be opened.',
} as const;

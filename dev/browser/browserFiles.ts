import type {
  FilePicker,
  FileStorage,
  PdfPrinter,
  PickedFile,
  ShareSheet,
} from '../../src/platform/adapters';

const fileNamesByUri = new Map<string, string>();

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    // A browser makes no copy.
    deleteCopy: () => undefined,
  };
}

export const browserFilePicker: FilePicker = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = () => resolve(input.files?.[0] ? toPickedFile(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),
};

function registerFile(fileName: string, uri: string): Promise<string> {
  fileNamesByUri.set(uri, fileName);
  return Promise.resolve(uri);
}

export const browserFileStorage: FileStorage = {
  writeExportFile: (fileName, text) =>
    registerFile(fileName, URL.createObjectURL(new Blob([text]))),
  moveToExportFile: registerFile,
  clearCachedFiles: () => {
    fileNamesByUri.forEach((_fileName, uri) => URL.revokeObjectURL(uri));
    fileNamesByUri.clear();
  },
};

/** A page cannot write a PDF, so this keeps the HTML for the share stand-in to print. */
export const browserPdfPrinter: PdfPrinter = {
  printToFile: (html) =>
    Promise.resolve(URL.createObjectURL(new Blob([html], { type: 'text/html' }))),
};

function openPrintDialog(uri: string): void {
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.src = uri;
  frame.onload = () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  };
  document.body.append(frame);
}

function saveToDownloads(uri: string): void {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileNamesByUri.get(uri) ?? '';
  link.click();
}

export const browserShareSheet: ShareSheet = {
  shareFile: ({ uri, mimeType }) => {
    if (mimeType === 'application/pdf') openPrintDialog(uri);
    else saveToDownloads(uri);
    return Promise.resolve();
  },
};

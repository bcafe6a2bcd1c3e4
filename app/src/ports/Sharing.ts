export interface Sharing {
  /** Offers a text file through the phone's share sheet, or as a download in a browser. */
  shareText: (file: { name: string; mimeType: string; text: string }) => Promise<void>;
  /** Opens the system's print dialog, which can also save a PDF. */
  print: (html: string) => Promise<void>;
}

/** Inside a JSON string every quote is escaped, so this can only be the key itself. */
const PHOTO_START = /([^\\]"base64"\s*:\s*)"/;

/** Enough of a chunk's end to hold a `PHOTO_START` that the next chunk completes. */
const CARRIED_CHARACTERS = 256;

/**
 * Reads JSON a chunk at a time and extracts each "base64" value, leaving its
 * number in its place. What remains is small enough for `JSON.parse`.
 */
export class PhotoExtractor {
  private kept = '';
  private carried = '';
  /** The photo so far, while a value is being read. */
  private photo: string | null = null;
  private extracted = 0;

  /** Gives the photos that this chunk completes, still as JSON strings. */
  read(chunk: string): string[] {
    const photos: string[] = [];
    let rest = chunk;
    while (rest !== '') {
      rest =
        this.photo === null
          ? this.readToPhoto(rest)
          : this.readPhoto(rest, photos);
    }
    return photos;
  }

  get remainder(): string {
    return this.kept + this.carried;
  }

  /** How many characters are held in memory. */
  get held(): number {
    return this.kept.length + (this.photo?.length ?? 0);
  }

  private readToPhoto(chunk: string): string {
    const text = this.carried + chunk;
    const start = PHOTO_START.exec(text);
    if (!start) {
      this.kept += text.slice(0, -CARRIED_CHARACTERS);
      this.carried = text.slice(-CARRIED_CHARACTERS);
      return '';
    }
    // Joining copies the text, where a slice would keep its whole chunk in memory.
    this.kept += [text.slice(0, start.index), start[1], this.extracted++].join(
      '',
    );
    this.carried = '';
    this.photo = '"';
    return text.slice(start.index + start[0].length);
  }

  private readPhoto(chunk: string, photos: string[]): string {
    const end = chunk.indexOf('"') + 1;
    if (end === 0) {
      this.photo += chunk;
      return '';
    }
    photos.push(this.photo + chunk.slice(0, end));
    this.photo = null;
    return chunk.slice(end);
  }
}

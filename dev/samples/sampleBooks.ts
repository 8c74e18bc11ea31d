export interface SampleBook {
  /** The book's id in the fake catalogue. */
  id: number;
  /** The directory that holds `text.txt` and the cover. */
  slug: string;
  title: string;
  author: string;
}

/** Written for this project. */
export const SAMPLE_BOOKS = {
  mystery: {
    id: 1,
    slug: 'the-drowned-bell',
    title: 'The Drowned Bell',
    author: 'Marian Ashgrove',
  },
  essays: {
    id: 2,
    slug: 'the-long-way-round',
    title: 'The Long Way Round',
    author: 'Tomas Okafor',
  },
  fable: { id: 3, slug: 'the-night-orchard', title: 'The Night Orchard', author: 'Wren Calloway' },
} satisfies Record<string, SampleBook>;

import type { Tone } from '@contracts/summary';

/** The colours are for the dark palette; no tone is shown inside the Reader. */
export const TONES: Record<Tone, { label: string; color: string }> = {
  adventurous: { label: 'Adventurous', color: '#34d399' },
  dramatic: { label: 'Dramatic', color: '#f472b6' },
  calm: { label: 'Calm', color: '#38bdf8' },
  intense: { label: 'Intense', color: '#f87171' },
  joyful: { label: 'Joyful', color: '#facc15' },
  melancholy: { label: 'Melancholy', color: '#c4b5fd' },
  tense: { label: 'Tense', color: '#fb923c' },
};

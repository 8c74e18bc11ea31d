import type { Preview } from './openPreview';

export function tapButton({ page }: Preview, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).filter({ visible: true }).first().tap();
}

import type { Page } from 'playwright-core';

/** The viewports and safe areas of an iPhone 14, a first-generation iPhone SE and an iPad Air. */
export const SCREEN_SIZES = {
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
};

export type ScreenSizeName = keyof typeof SCREEN_SIZES;

/** Returns a function that gives `page` the viewport and safe area of a screen size. */
export async function createScreenSizeSetter(page: Page) {
  const session = await page.context().newCDPSession(page);
  return async function setScreenSize(name: ScreenSizeName): Promise<void> {
    const { viewport, insets } = SCREEN_SIZES[name];
    await page.setViewportSize(viewport);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  };
}

import {expect, expectAccessible, onScreen, test} from './support';

test('a visitor opens the demo, and is told for as long as the network is down', async ({page, context}) => {
    const banner = onScreen(page).getByText('You are offline');
    await page.goto('/');
    await expect(page.getByRole('heading').first()).toBeVisible();
    await context.setOffline(true);
    await expect(banner).toBeVisible();
    await expectAccessible(page);
    await context.setOffline(false);
    await expect(banner).toBeHidden();
});

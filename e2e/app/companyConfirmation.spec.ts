import {
  createAuthorization,
  createCompany,
  expect,
  generateDomain,
  openApp,
  scanQrCode,
  test,
  VIEWPORTS,
} from '@/e2e/support';

const WARNING = "Sentby hasn't confirmed who runs this company.";

test('an impostor with the same name, logo and website gets a different result', async ({
  page,
}) => {
  const website = generateDomain();
  const genuine = await createAuthorization({
    company: await createCompany({ website, isDomainVerified: true }),
  });
  const impostor = await createAuthorization({ company: await createCompany({ website }) });
  await openApp(page);

  await scanQrCode(page, genuine.public_id);
  await expect(page.getByText(`${website} · confirmed`)).toBeVisible();
  await expect(page.getByText(WARNING)).toBeHidden();

  await page.getByRole('button', { name: 'Verify another' }).click();
  await scanQrCode(page, impostor.public_id);
  await expect(page.getByText(`${website} · not confirmed`)).toBeVisible();
  await expect(page.getByText(WARNING)).toBeInViewport({ ratio: 1 });
});

test('long texts cannot push the warning off a small screen', async ({ page }) => {
  const { public_id } = await createAuthorization({
    name: 'W'.repeat(80),
    role: 'W'.repeat(60),
    company: await createCompany({ name: 'W'.repeat(100), description: 'W'.repeat(500) }),
  });
  await page.setViewportSize(VIEWPORTS.smallPhone);
  await openApp(page);

  await scanQrCode(page, public_id);

  await expect(page.getByText(WARNING)).toBeInViewport({ ratio: 1 });
});

import sharp from 'sharp';

import { drawRepairPhoto } from '../../dev/seed/repairPhotos';
import { PAGE_STRINGS } from '../../server/src/repairs/tenantPage/pageStrings';
import { buildMoveOutPayload } from '../support/payloads';
import { fetchRepairLink } from '../support/repairPayloads';
import { createManager } from '../support/testClient';
import { expect, test as baseTest } from './support/fixtures';

const DESCRIPTION = 'The kitchen tap drips <all night>';

const test = baseTest.extend({
  strings: ({}, provide, { project }) => provide(PAGE_STRINGS[project.name]),

  /** A new tenancy whose repair link is open in the page, with a report typed in. */
  async tenancy({ app, page, server, strings }, provide) {
    const manager = await createManager(server.url);
    const { tenancyId } = await manager.createTenancy();
    const url = await fetchRepairLink(manager, tenancyId);
    await page.goto(url);
    await app.pressControl('radio', strings.category.plumbing);
    await app.enterText(strings.descriptionLabel, DESCRIPTION);
    await provide({ manager, tenancyId, url });
  },
});

function addPhoto(page, strings, buffer) {
  return page.getByLabel(`${strings.addPhoto} 1`).setInputFiles({ name: 'tap.jpg', mimeType: 'image/jpeg', buffer });
}

test('a report with a photo from the tenant page appears in the app', async ({ app, page, tenancy, strings, t }) => {
  await addPhoto(page, strings, await drawRepairPhoto('tap'));
  await app.checkScreen('tenant-page');
  await app.pressButton(strings.submit);
  await app.waitForText(strings.sentMessage);
  await app.checkScreen('tenant-page-sent');
  await app.pressControl('link', strings.reportAnother);
  await app.waitForText(strings.latestReport);
  await app.checkScreen('tenant-page-returning');

  await app.open(tenancy.manager);
  await app.pressButton(t('notifications.bellUnread', { count: 1 }));
  await app.pressRow(t('notifications.kind.tenant_report'));

  await app.waitForText(t('repairs.viaTenantLink', { name: 'Li Na' }));
  await app.waitForText(DESCRIPTION);
  const thumbnail = app.findControl('button', t('repairs.photo.position', { position: 1, total: 1 }));
  await expect(thumbnail.locator('img')).toHaveJSProperty('naturalWidth', 1200);
});

test('the tenant page keeps its text and photo without a connection', async ({
  app,
  page,
  context,
  tenancy,
  strings,
}) => {
  await addPhoto(page, strings, await drawRepairPhoto('tap'));
  await context.setOffline(true);
  await app.pressButton(strings.submit);
  await app.waitForText(strings.connectionError);
  await app.checkScreen('tenant-page-offline');

  await context.setOffline(false);
  await app.pressButton(strings.submit);
  await app.waitForText(strings.sentMessage);

  const { repairTickets } = await tenancy.manager.pullRecords();
  expect(repairTickets).toMatchObject([{ description: DESCRIPTION, photoRefs: [expect.any(String)] }]);
});

test('the tenant page leaves out a file that is not a photo, and says so', async ({ app, page, tenancy, strings }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await addPhoto(page, strings, Buffer.from('not a photo'));

  await expect(page.getByText(strings.notAPhoto)).toBeInViewport();
  await expect(page.locator('form img:visible')).toHaveCount(0);
  await app.checkScreen('tenant-page-not-a-photo');
  await app.pressButton(strings.submit);
  await app.waitForText(strings.sentMessage);
  const { repairTickets } = await tenancy.manager.pullRecords();
  expect(repairTickets).toMatchObject([{ description: DESCRIPTION, photoRefs: [] }]);
});

test('a photo replaces the message about a file that is not one', async ({ app, page, tenancy, strings }) => {
  await addPhoto(page, strings, Buffer.from('not a photo'));
  await app.waitForText(strings.notAPhoto);

  await addPhoto(page, strings, await drawRepairPhoto('tap'));

  await expect(page.locator('form img:visible')).toHaveCount(1);
  await expect(page.getByText(strings.notAPhoto)).toBeHidden();
});

test('the tenant removes a refused file and sends the report', async ({ app, page, tenancy, strings }) => {
  const gifPhoto = sharp(await drawRepairPhoto('tap')).gif();
  await addPhoto(page, strings, await gifPhoto.toBuffer());
  await app.pressButton(strings.submit);
  await app.waitForText(strings.errors.photo_invalid);
  await app.checkScreen('tenant-page-refused');

  await app.pressButton(`${strings.removePhoto} 1`);
  await app.pressButton(strings.submit);
  await app.waitForText(strings.sentMessage);

  const { repairTickets } = await tenancy.manager.pullRecords();
  expect(repairTickets).toMatchObject([{ description: DESCRIPTION, photoRefs: [] }]);
});

test('the tenant page says that its link has ended after move-out', async ({ app, page, tenancy, strings }) => {
  await tenancy.manager.applyEdit('moveOutTenant', buildMoveOutPayload(tenancy.tenancyId));

  await page.goto(tenancy.url);

  await app.waitForText(strings.linkEnded);
  await app.checkScreen('tenant-page-ended');
});

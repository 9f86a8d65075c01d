import { lookupReportRoutes } from '@chageun/domain/contracts/lookup-reports';
import { load } from '../../../dev/samples/reports.ts';
import { loadCatalogue } from '../../support/cars.ts';
import { capture, DESKTOP, test } from '../support/test.ts';

test('report mismatch', async ({ open, server }) => {
  await loadCatalogue(server);
  const [owner, engineer] = [await server.signIn(), await server.signIn('engineer')];
  const page = await open(owner, '/reports/new?plate=123가4567&returnedModel=아반떼 CN7');
  await page.getByText('실제로는 어떤 차인가요?').waitFor();
  await capture(page, 'report-new');

  const { id } = await owner.call(lookupReportRoutes.create, {
    body: { plate: '123가4567', correctModel: '기아 레이' },
  });
  await engineer.call(lookupReportRoutes.fix, {
    params: { id },
    body: { maker: '기아', model: '레이', year: 2022, fuelType: 'gasoline', seats: 5 },
  });
  await page.goto(`/reports/${id}`);
  await page.getByText('수정 완료').waitFor();
  await capture(page, 'report-fixed');
});

test('report queue', async ({ open, server }) => {
  await loadCatalogue(server);
  await load({ clock: server.clock, now: new Date(), signIn: server.signIn.bind(server) });
  const page = await open(await server.signIn('engineer'), '/staff-reports', DESKTOP);
  await page.getByRole('button', { name: '스포티지' }).click();
  await page.getByText('바로잡을 정보').waitFor();
  await capture(page, 'staff-reports');
  await page.setViewportSize({ width: 390, height: 844 });
  await capture(page, 'staff-reports');
});

import { createCompany, findOffer, FLIGHT_QUERY, updateEmployee } from '../../dev/factories/common';
import { createGradePolicy } from '../../dev/factories/policy';
import {
  chooseCity,
  expectText,
  findControl,
  launchApp,
  press,
  setUpServer,
  typeText,
} from '../support/app-driver';

const server = setUpServer();

test("a policy that the admin creates for a grade applies to that grade's employees only", async () => {
  const { admin, approver, traveller } = await createCompany(server);
  const grade = await admin.api.post('/admin/grades', { body: { name: 'M3' } });
  await updateEmployee(admin, approver, { grade_id: grade.id });
  await launchApp(server, admin);
  await press(/Profile/);
  await press(/Admin console/);
  await press(/Travel policy/);

  await press(/Add a policy/);
  await typeText('Policy name', 'Senior managers');
  await press(/M3/);
  await press('Create policy');
  await findControl('Delete this policy');
  await typeText('Domestic fare', '3000');
  await press('Add a limit for a city');
  await chooseCity('City', 'Shanghai');
  await typeText('Limit per night', '800');
  await press('Save policy');

  await expectText('Policies by grade');
  const offers = await Promise.all(
    [approver, traveller].map((member) => findOffer(member, FLIGHT_QUERY, 2180_00)),
  );
  expect(offers.map(({ verdict }) => verdict.in_policy)).toEqual([true, false]);
  expect((await approver.api.get('/policy')).hotel_city_caps).toMatchObject([
    { city_id: 'shanghai', max_per_night_fen: 800_00 },
  ]);
});

test("My travel policy shows the traveller's own policy and its optional rules", async () => {
  const { admin, traveller } = await createCompany(server);
  await createGradePolicy(admin, [traveller], {
    flight_min_advance_days: 3,
    hotel_city_caps: [{ city_id: 'shanghai', max_per_night_fen: 880_00 }],
    require_request: true,
    request_exempt_types: ['car'],
  });
  await launchApp(server, traveller);

  await press(/Profile/);
  await press(/My travel policy/);

  await expectText('Senior managers');
  await expectText('3 days or more');
  await expectText('Up to ¥880');
  await expectText(/Not needed for: Car/);
});

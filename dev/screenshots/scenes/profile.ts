import {
  bookFlight,
  bookOffer,
  createAdmin,
  createCompany,
  findOffer,
  HOTEL_QUERY,
  refundOrder,
  requestOutOfPolicyRoom,
  RESIDENT_ID,
  updateEmployee,
} from '../../factories/common';
import type { Scene } from '../scene';

export const scenes: Record<string, Scene> = {
  async tab({ server, openApp, press, capture }) {
    const { admin, traveller } = await createCompany(server);
    await updateEmployee(admin, admin, { department: 'Finance' });
    await requestOutOfPolicyRoom(traveller);
    await openApp(admin);
    await press('Profile');
    await capture('profile-admin', 'Admin console');
    await press('Edit your name');
    await capture('profile-name', 'Colleagues and approvers see');
    await press('Close');
    await press('Language');
    await capture('profile-language', '简体中文');
    await press('Close');
    await press('Sign out');
    await capture('profile-sign-out', 'Sign out of Farelane?');
  },

  async details({ page, server, openApp, press, capture }) {
    await openApp(await createAdmin(server));
    await press('Profile');
    await press('Traveller details');
    await capture('profile-details-empty', 'No documents yet');
    await press('Add a document');
    await page.getByLabel('Legal name').fill('陈静');
    await page.getByLabel('Document number').fill('110105194912310021');
    await page.getByLabel('Mobile number').fill('13800138000');
    await press('Save');
    await capture('profile-document-error', "This number isn't valid");
    await page.getByLabel('Document number').fill(RESIDENT_ID);
    await press('Save');
    await capture('profile-details', '002X');
    await press('Delete Resident ID');
    await capture('profile-document-delete', 'Delete this document?');
    await press('Close');
    await press('Mobile number');
    await capture('profile-mobile', 'start with +');
  },

  async policy({ server, openApp, press, setViewportHeight, capture }) {
    await openApp((await createCompany(server)).traveller);
    await press('Profile');
    await press('My travel policy');
    await setViewportHeight(1750);
    await capture('profile-policy', 'Li Na approves for you');
  },

  async points({ server, openApp, press, capture }) {
    const { traveller } = await createCompany(server);
    await openApp(traveller);
    await press('Profile');
    await press(/Points$|Points\W+$/);
    await capture('points-empty', 'No points yet');
    const flight = await bookFlight(traveller);
    await bookOffer(traveller, await findOffer(traveller, HOTEL_QUERY, 450_00), { points_spent: 60 });
    await capture('points', '65 points');
    await refundOrder(traveller, flight);
    await capture('points-refunded', 'Taken back');
    await press('How points work');
    await capture('points-rules', 'Book below your limit');
  },
};

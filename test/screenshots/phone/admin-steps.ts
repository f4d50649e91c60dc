export async function openAdminTab(startApp, admin) {
  const phone = await startApp(admin);
  await phone.openTab('admin');
  return phone;
}

export async function openEmployee(phone, firstName) {
  await phone.fill('employees:search', firstName);
  await phone.waitUntilIdle();
  await phone.press(new RegExp(`^${firstName}`));
}

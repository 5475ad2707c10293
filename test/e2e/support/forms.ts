import type { Page } from "@playwright/test";

export const NEW_USER = { name: "Noor Haddad", email: "noor.haddad@example.com", password: "lamp river october" };

/** Earlier screens of the stack stay in the page, hidden; getByRole skips their fields. */
export const getField = (page: Page, name: string) => page.getByRole("textbox", { name, exact: true });

export const clickButton = (page: Page, name: string) => page.getByRole("button", { name, exact: true }).last().click();

export async function fillSignUpForm(page: Page, { name, email, password } = NEW_USER): Promise<void> {
  await getField(page, "Full name").fill(name);
  await getField(page, "Email").fill(email);
  await getField(page, "Password").fill(password);
}

export async function submitSignInForm(page: Page, credentials: { email: string; password: string }): Promise<void> {
  await getField(page, "Email").fill(credentials.email);
  await getField(page, "Password").fill(credentials.password);
  await clickButton(page, "Sign in");
}

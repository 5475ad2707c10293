from functools import partial

from countersign.api.schemas.auth import Code, EmailAddress, LoginRequestSchema, SignUpRequestSchema
from countersign.api.schemas.users import UserName
from countersign.auth.models import CODE_LENGTH, LONG_CODE_LENGTH
from countersign.auth.passwords import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from countersign.web_console.forms.base import ConsoleForm, SchemaField

CODE_ERROR_FIELDS = dict.fromkeys(("code_incorrect", "code_expired", "code_attempts_exceeded"), "code")

NameField = partial(SchemaField, "Full name", UserName(), "Enter your name, in up to 100 characters.")
EmailField = partial(SchemaField, "Email", EmailAddress(), "Enter an email address such as name@agency.com.")
PasswordField = partial(
    SchemaField, schema_field=LoginRequestSchema().fields["password"], error_text="Enter your password."
)
NewPasswordField = partial(
    SchemaField,
    schema_field=SignUpRequestSchema().fields["password"],
    error_text=f"Use {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters.",
    description=f"At least {MIN_PASSWORD_LENGTH} characters.",
)


class SignInForm(ConsoleForm):
    email = EmailField()
    password = PasswordField("Password")


class SignUpForm(ConsoleForm):
    name = NameField()
    email = EmailField()
    password = NewPasswordField("Password")


class VerifyForm(ConsoleForm):
    code = SchemaField(f"{CODE_LENGTH}-digit code", Code(), f"Enter the {CODE_LENGTH} digits from the email.")


class ForgotPasswordForm(ConsoleForm):
    email = EmailField()


class ResetPasswordForm(ConsoleForm):
    code = SchemaField("Code", Code((CODE_LENGTH, LONG_CODE_LENGTH)), "Enter all the digits from the email.")
    password = NewPasswordField("New password")


class ChangePasswordForm(ConsoleForm):
    current_password = PasswordField("Current password")
    new_password = NewPasswordField("New password")


class DeleteUserForm(ConsoleForm):
    password = PasswordField("Password")

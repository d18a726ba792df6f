"""The signed-in user's account."""

from fastapi import APIRouter

from tuckleaf.routes.dependencies import AUTHENTICATION_ERRORS, CurrentIdentity, Database
from tuckleaf.schemas.account import Account, AccountUpdate
from tuckleaf.services import accounts
from tuckleaf.services.users import get_user

router = APIRouter(prefix="/account", tags=["account"], responses=AUTHENTICATION_ERRORS)


@router.get("")
def get_account(identity: CurrentIdentity, database: Database) -> Account:
    with database.begin() as session:
        return accounts.build_account(get_user(session, identity.user_id))


@router.patch("")
def update_account(body: AccountUpdate, identity: CurrentIdentity, database: Database) -> Account:
    with database.begin() as session:
        return accounts.update_account(session, identity.user_id, body)

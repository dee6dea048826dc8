"""Route decorators. Written above `blueprint.input`, they refuse before the body is validated."""

from collections.abc import Callable
from functools import wraps
from typing import Any, cast

from flask import g, request

from waijai.enums import Role
from waijai.models.auth_session import AuthSession
from waijai.models.user import User
from waijai.services.access.entitlements import require_entitlement
from waijai.services.accounts.sessions import authenticate_token

View = Callable[..., Any]

MEMBER_ROLES: tuple[Role, ...] = ("family", "helper")
ALL_ROLES: tuple[Role, ...] = (*MEMBER_ROLES, "admin")


def read_bearer_token() -> str:
    return (request.authorization and request.authorization.token) or ""


def get_current_session() -> AuthSession:
    """Return the session that `require_role` or `socket_event` authenticated."""
    return cast(AuthSession, g.auth_session)


def require_role(*roles: Role) -> Callable[[View], View]:
    """Authenticate the request and pass the user as the view's first argument."""

    def decorate(view: View) -> View:
        @wraps(view)
        def authorized_view(**path_arguments: Any) -> Any:
            g.auth_session = authenticate_token(read_bearer_token(), roles)
            return view(g.auth_session.user, **path_arguments)

        # The OpenAPI document reads `required_roles`.
        authorized_view.__dict__["required_roles"] = roles
        return authorized_view

    return decorate


def load_resource(loader: Callable[..., object]) -> Callable[[View], View]:
    """Replace the path arguments with `loader(user, **path_arguments)`, which checks access."""

    def decorate(view: View) -> View:
        @wraps(view)
        def view_with_resource(user: User, **path_arguments: Any) -> Any:
            return view(user, loader(user, **path_arguments))

        return view_with_resource

    return decorate


def require_entitled_user(view: View) -> View:
    @wraps(view)
    def entitled_view(user: User, *arguments: Any, **path_arguments: Any) -> Any:
        require_entitlement(user)
        return view(user, *arguments, **path_arguments)

    return entitled_view

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression

from farelane.companies.models import User
from farelane.companies.schemas import Person
from farelane.core.json_views import build_json_record


def build_person_view(user_id: SQLColumnExpression[UUID | None]) -> ColumnElement[Person]:
    return build_json_record(Person, User, User.id == user_id)

from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from farelane.companies.departments import MAX_PATH_LENGTH, PATH_SEPARATOR, build_path
from farelane.companies.models import Department
from farelane.core.errors import FieldValueError
from farelane.core.language import LocalizedText
from farelane.core.schemas import normalize_key

AMBIGUOUS_NAME = LocalizedText(
    en="Several departments have this name. Use the whole path, such as “{path}”.",
    zh="有多个同名部门，请填写完整路径，如“{path}”。",
)
PATH_TOO_LONG = LocalizedText(
    en="A department's whole path can have at most {count} characters.",
    zh="部门的完整路径不能超过 {count} 个字符。",
).interpolate(count=MAX_PATH_LENGTH)


class DepartmentIndex:
    """Resolves typed paths without the database. The caller stores `additions`, which lists parents first."""

    def __init__(self, company_id: UUID, departments: Iterable[Department]) -> None:
        self.company_id = company_id
        self.additions: list[Department] = []
        self.department_by_path: dict[str, Department] = {}
        self.department_by_key: dict[str, Department] = {}
        self.stored_departments_by_name: defaultdict[str, list[Department]] = defaultdict(list)
        for department in departments:
            self.register_department(department)
            self.stored_departments_by_name[normalize_key(department.name)].append(department)

    def register_department(self, department: Department) -> None:
        self.department_by_path[department.path] = department
        self.department_by_key[normalize_key(department.path)] = department

    def find_department(self, path: str) -> Department | None:
        return self.department_by_path.get(path) or self.department_by_key.get(normalize_key(path))

    def find_by_name(self, name: str) -> Department | None:
        matches = self.stored_departments_by_name[normalize_key(name)]
        if len(matches) > 1:
            raise FieldValueError(AMBIGUOUS_NAME.interpolate(path=min(match.path for match in matches)))
        return matches[0] if matches else None

    def add_department(self, parent: Department | None, name: str) -> Department:
        path = build_path(parent, name)
        if len(path) > MAX_PATH_LENGTH:
            raise FieldValueError(PATH_TOO_LONG)
        department = Department(
            company_id=self.company_id, parent_id=parent.id if parent else None, name=name, path=path
        )
        self.register_department(department)
        self.additions.append(department)
        return department

    def resolve_path(self, path: str) -> Department:
        """Add the missing departments of `path`, which is normalized and not empty.

        It can start at any level with a unique name, so that a flat HR file still fits a tree built from it.
        """
        first_name, *names = path.split(PATH_SEPARATOR)
        department = (
            self.find_department(first_name)
            or self.find_by_name(first_name)
            or self.add_department(None, first_name)
        )
        for name in names:
            department = self.find_department(build_path(department, name)) or self.add_department(
                department, name
            )
        return department

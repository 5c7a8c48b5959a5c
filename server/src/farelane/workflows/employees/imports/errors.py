from farelane.core.errors import ApiError
from farelane.core.language import LocalizedText


class ImportFileError(ApiError):
    """A problem with the whole file."""

    status_code = 422
    field = "file"


class NotSpreadsheetError(ImportFileError):
    code = "not_a_spreadsheet"
    message = LocalizedText(
        en="This isn't a readable spreadsheet, or its text encoding wasn't recognised. "
        "Save it as .xlsx or as CSV (UTF-8) and try again.",
        zh="该文件不是可读取的表格，或无法识别其文字编码，请另存为 .xlsx 或 CSV（UTF-8）后重试。",
    )


class LegacyWorkbookError(ImportFileError):
    code = "legacy_workbook"
    message = LocalizedText(
        en="This is an old .xls file, or it has a password. Save it as .xlsx without a password.",
        zh="该文件是旧版 .xls 或设有密码，请另存为不带密码的 .xlsx。",
    )


class WorkbookTooLargeError(ImportFileError):
    code = "workbook_too_large"
    message = LocalizedText(
        en="This workbook unpacks to more than {limit_mb} MB. Copy the employees into a new one.",
        zh="该工作簿解压后超过 {limit_mb} MB，请将员工名单复制到新的工作簿。",
    )


class WorkbookTooComplexError(ImportFileError):
    code = "workbook_too_complex"
    message = LocalizedText(
        en="This workbook has too many cells or styles to read. Copy the employees into a new one.",
        zh="该工作簿的单元格或样式过多，无法读取，请将员工名单复制到新的工作簿。",
    )


class MalformedCsvError(ImportFileError):
    code = "malformed_csv"
    message = LocalizedText(
        en="Row {row_number} has a stray quotation mark or an overlong cell.",
        zh="第 {row_number} 行有多余的引号或过长的单元格。",
    )


class MissingHeaderError(ImportFileError):
    code = "missing_header"
    message = LocalizedText(
        en="No row has both a “Name” and an “E-mail” heading. Add them, or start from the template.",
        zh="没有找到同时包含“姓名”和“邮箱”的表头，请添加表头或使用模板。",
    )


class DuplicateColumnError(ImportFileError):
    code = "duplicate_column"
    message = LocalizedText(
        en="The columns “{first}” and “{second}” mean the same. Remove or rename one.",
        zh="“{first}”和“{second}”两列含义相同，请删除或重命名其中一列。",
    )


class NoEmployeesError(ImportFileError):
    code = "no_employees"
    message = LocalizedText(en="The file lists no employees.", zh="文件中没有员工。")


class TooManyRowsError(ImportFileError):
    code = "too_many_rows"
    message = LocalizedText(
        en="The file has more than {limit:,} rows. Split it and import each part.",
        zh="文件超过 {limit:,} 行，请拆分后分别导入。",
    )


class InvalidRowsError(ApiError):
    status_code = 422
    code = "invalid_rows"
    message = LocalizedText(
        en="Nothing was imported. Fix the listed rows and try again.",
        zh="未导入任何内容，请修正列出的行后重试。",
    )


INVALID_ROLE = LocalizedText(
    en="Use Traveller, Approver, Finance, Admin or Agent.", zh="请填写员工、审批人、财务、管理员或客服。"
)
INVALID_STATUS = LocalizedText(en="Use Active or Deactivated.", zh="请填写在职或已停用。")
FORMULA_ERROR = LocalizedText(en="This cell's formula has an error.", zh="该单元格的公式有错误。")
SURPLUS_CELL = LocalizedText(
    en="This row has more cells than the heading. Put quotation marks around a value with a comma.",
    zh="该行的单元格多于表头，含逗号的内容请加上引号。",
)
GARBLED_TEXT = LocalizedText(
    en="This text may be garbled. Choose the file's encoding.",
    zh="这可能是乱码，请选择文件的编码。",
)
ROW_POSITION = LocalizedText(en="Row {row_number}", zh="第 {row_number} 行")
SHEET_ROW_POSITION = LocalizedText(
    en="Row {row_number} of “{sheet_name}”", zh="“{sheet_name}”第 {row_number} 行"
)
DUPLICATE_EMAIL = LocalizedText(en="{position} has the same address.", zh="与{position}的邮箱重复。")
UNIDENTIFIED_LEAVER = LocalizedText(
    en="An employee with this name stays active, because the row has neither their address nor their number.",
    zh="该行没有邮箱或可匹配的工号，同名的在职员工不会被停用。",
)
UNKNOWN_LEGAL_ENTITY = LocalizedText(
    en="No legal entity has this name or credit code. Add it under Legal entities first.",
    zh="没有使用该名称或信用代码的法人主体，请先在“法人主体”中添加。",
)
UNKNOWN_APPROVER = LocalizedText(
    en="No current employee in the file or the company has this address or name.",
    zh="文件和企业中都没有使用该邮箱或姓名的在职员工。",
)
AMBIGUOUS_APPROVER = LocalizedText(
    en="Several employees have this name. Use the e-mail address.", zh="有多名同名员工，请填写邮箱。"
)
INELIGIBLE_APPROVER = LocalizedText(
    en="This person's role must be Approver, Finance or Admin.", zh="此人的角色须为审批人、财务或管理员。"
)
UNKNOWN_COST_CENTRE = LocalizedText(
    en="No active cost centre has this code or name. Add it under Cost centres first.",
    zh="没有使用该编码或名称的启用中的成本中心，请先在“成本中心”中添加。",
)
AMBIGUOUS_COST_CENTRE = LocalizedText(
    en="Several cost centres match. Use the exact code.", zh="有多个成本中心与之匹配，请填写准确的编码。"
)

"""The columns of each voucher file. The vendor layouts follow third-party exporters, and are untested."""

from enum import StrEnum

from farelane.core.file_layouts import Column, FileLayout, TextLayout, WorkbookLayout
from farelane.core.language import LocalizedText


class VoucherLayout(StrEnum):
    GENERIC = "generic"
    KINGDEE = "kingdee"
    YONYOU = "yonyou"


GENERIC_COLUMNS = [
    Column(LocalizedText(en="Date", zh="日期"), "voucher_date"),
    Column(LocalizedText(en="Voucher", zh="凭证号"), "voucher_number"),
    Column(LocalizedText(en="Line", zh="分录号"), "line_number"),
    Column(LocalizedText(en="Summary", zh="摘要"), "summary"),
    Column(LocalizedText(en="Account", zh="科目编码"), "account_code"),
    Column(LocalizedText(en="Debit (CNY)", zh="借方金额"), "debit"),
    Column(LocalizedText(en="Credit (CNY)", zh="贷方金额"), "credit"),
    Column(LocalizedText(en="Cost centre code", zh="成本中心编码"), "cost_centre_code"),
    Column(LocalizedText(en="Employee number", zh="工号"), "employee_number"),
    Column(LocalizedText(en="Employee", zh="员工"), "employee_name"),
    Column(LocalizedText(en="Supplier code", zh="供应商编码"), "supplier_code"),
    Column(LocalizedText(en="Legal entity", zh="法人主体"), "entity_name"),
    Column(LocalizedText(en="Export", zh="导出编号"), "reference"),
]
# The `head_` fields are set only on a voucher's first line.
KINGDEE_COLUMNS = [
    Column("*单据头(序号)", "head_number", key="FBillHead(GL_VOUCHER)"),
    Column("*(单据头)账簿#编码", "head_book_code", key="FAccountBookID"),
    Column("(单据头)账簿#名称", key="FAccountBookID#Name"),
    Column("*(单据头)日期", "head_date", key="FDate"),
    Column("*(单据头)凭证字#编码", "head_group_code", key="FVOUCHERGROUPID"),
    Column("(单据头)凭证字#名称", key="FVOUCHERGROUPID#Name"),
    Column("*(单据头)凭证号", "head_number", key="FVOUCHERGROUPNO"),
    Column("(单据头)核算组织#编码", key="FACCBOOKORGID"),
    Column("间隔列", key="*Split*1"),
    Column("*分录(序号)", "row_number", key="FEntity"),
    Column("(分录)摘要", "summary", key="FEXPLANATION"),
    Column("*(分录)科目编码#编码", "account_code", key="FACCOUNTID"),
    Column("(分录)科目编码#名称", key="FACCOUNTID#Name"),
    Column("(分录)供应商#编码", "supplier_code", key="FDetailID#FFlex4"),
    Column("(分录)部门#编码", "cost_centre_code", key="FDetailID#FFlex5"),
    Column("(分录)员工#编码", "employee_number", key="FDetailID#FFlex7"),
    Column("*(分录)币别#编码", constant="PRE001", key="FCURRENCYID"),
    Column("*(分录)汇率类型#编码", constant="HLTX01_SYS", key="FEXCHANGERATETYPE"),
    Column("(分录)汇率", constant=1, key="FEXCHANGERATE"),
    Column("(分录)原币金额", "amount", key="FAMOUNTFOR"),
    Column("(分录)借方金额", "debit", key="FDEBIT"),
    Column("(分录)贷方金额", "credit", key="FCREDIT"),
]
YONYOU_COLUMNS = [
    Column("制单日期", "voucher_date"),
    Column("凭证类别", constant="记"),
    Column("凭证号", "voucher_number"),
    Column("附单据数", constant=0),
    Column("摘要", "summary", max_length=60),
    Column("科目编码", "account_code"),
    Column("借方金额", "debit", constant=0),
    Column("贷方金额", "credit", constant=0),
    Column("数量"),
    Column("外币"),
    Column("汇率"),
    Column("制单人", "creator_name"),
    Column("结算方式"),
    Column("票号"),
    Column("发生日期"),
    Column("部门编码", "cost_centre_code"),
    Column("个人编码", "employee_number"),
    Column("客户编码"),
    Column("供应商编码", "supplier_code"),
    Column("业务员"),
    Column("项目编码"),
]
VOUCHER_LAYOUTS: dict[VoucherLayout, FileLayout] = {
    VoucherLayout.GENERIC: WorkbookLayout(GENERIC_COLUMNS),
    VoucherLayout.KINGDEE: WorkbookLayout(KINGDEE_COLUMNS, sheet_name="凭证#单据头(FBillHead)"),
    VoucherLayout.YONYOU: TextLayout(YONYOU_COLUMNS, first_line="填制凭证,V800", encoding="gbk"),
}

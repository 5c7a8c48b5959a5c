"""The columns of each bank file. The bank layouts follow third-party exporters, and are untested."""

from enum import StrEnum

from farelane.core.file_layouts import Column, FileLayout, WorkbookLayout
from farelane.core.language import LocalizedText


class BankLayout(StrEnum):
    GENERIC = "generic"
    CMB = "cmb"
    ICBC = "icbc"


GENERIC_COLUMNS = [
    Column(LocalizedText(en="No.", zh="序号"), "row_number"),
    Column(LocalizedText(en="Employee number", zh="工号"), "employee_number"),
    Column(LocalizedText(en="Employee", zh="员工"), "employee_name"),
    Column(LocalizedText(en="Account holder", zh="户名"), "holder_name"),
    Column(LocalizedText(en="Account number", zh="账号"), "number"),
    Column(LocalizedText(en="Bank", zh="开户银行"), "bank_name"),
    Column(LocalizedText(en="Branch", zh="开户支行"), "branch_name"),
    Column(LocalizedText(en="Province", zh="省份"), "province"),
    Column(LocalizedText(en="City", zh="城市"), "city"),
    Column(LocalizedText(en="Amount (CNY)", zh="金额（元）"), "amount"),
    Column(LocalizedText(en="Reference", zh="业务参考号"), "reference"),
]
CMB_COLUMNS = [
    Column("业务参考号", "reference"),
    Column("收款人编号"),
    Column("收款人账号", "number"),
    Column("收款人名称", "holder_name"),
    Column("收方开户支行", "branch_name"),
    Column("收款人所在省", "province"),
    Column("收款人所在市", "city"),
    Column("收方邮件地址"),
    Column("收方移动电话"),
    Column("币种", constant="人民币"),
    Column("付款分行"),
    Column("结算方式", constant="普通"),
    Column("业务种类"),
    Column("付方账号", "paying_account"),
    Column("期望日", "compact_date"),
    Column("期望时间"),
    Column("用途", constant="报销"),
    Column("金额", "amount"),
    Column("收方行号"),
    Column("收方开户银行", "bank_name"),
    Column("业务摘要", "batch_reference"),
]
ICBC_COLUMNS = [
    Column("币种", constant="RMB"),
    Column("日期", "compact_date"),
    Column("明细标志"),
    Column("顺序号", "row_number"),
    Column("付款账号开户行", constant="工行"),
    Column("付款账号", "paying_account"),
    Column("付款账号名称", "payer_name"),
    Column("收款账号开户行", "bank_name"),
    Column("收款账号省份", "province"),
    Column("收款账号地市", "city"),
    Column("收款账号地区码"),
    Column("收款账号", "number"),
    Column("收款账号名称", "holder_name"),
    Column("金额", "amount"),
    Column("汇款用途", constant="报销"),
    Column("备注信息", "batch_reference"),
    Column("汇款方式"),
    Column("收款账户短信通知手机号码"),
    Column("自定义序号", "reference"),
]
BANK_LAYOUTS: dict[BankLayout, FileLayout] = {
    BankLayout.GENERIC: WorkbookLayout(GENERIC_COLUMNS),
    BankLayout.CMB: WorkbookLayout(CMB_COLUMNS),
    BankLayout.ICBC: WorkbookLayout(ICBC_COLUMNS),
}

# Anyone can register an address at these domains, so one proves nothing about its owner's employer.
PUBLIC_MAIL_DOMAINS = frozenset(
    [
        *("qq.com", "vip.qq.com", "foxmail.com", "163.com", "vip.163.com", "126.com", "vip.126.com"),
        *("188.com", "yeah.net", "sina.com", "sina.cn", "vip.sina.com", "sohu.com", "aliyun.com"),
        *("139.com", "189.cn", "wo.cn", "21cn.com", "tom.com", "263.net", "88.com", "petalmail.com"),
        *("gmail.com", "googlemail.com", "outlook.com", "hotmail.com", "live.com", "live.cn", "msn.com"),
        *("yahoo.com", "yahoo.com.hk", "yahoo.com.tw", "icloud.com", "me.com", "mac.com", "aol.com"),
        *("proton.me", "protonmail.com", "gmx.com", "mail.com", "zoho.com", "yandex.com", "mail.ru"),
    ]
)


def get_email_domain(email: str) -> str:
    return email.rpartition("@")[2]

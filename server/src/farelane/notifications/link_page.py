"""Mail apps make only web addresses tappable, so a mail links to this page, which opens the app."""

from html import escape
from urllib.parse import urlencode

from farelane.core.language import Language, LocalizedText
from farelane.settings import Settings

LINK_PATH_PATTERN = r"^[a-z0-9][a-z0-9/_-]{0,199}$"
BUTTON_TITLE = LocalizedText(en="Open Farelane", zh="打开 Farelane")
HINT = LocalizedText(
    en="Nothing happens? Open this page in the browser of a phone that has Farelane.",
    zh="没有反应？请在已安装 Farelane 的手机上，用浏览器打开此页面。",
)
PAGE_TEMPLATE = """<!doctype html>
<html lang="{language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="refresh" content="0; url={app_url}">
<title>Farelane</title>
<body style="margin: 0; padding: 30vh 32px 0; background: #1a3c5e; color: #fff; text-align: center;
  font: 16px/1.5 system-ui, sans-serif">
<h1>Farelane</h1>
<a href="{app_url}" style="display: inline-block; padding: 14px 40px; border-radius: 14px; background: #fff;
  color: #1a3c5e; font-weight: bold; text-decoration: none">{button_title}</a>
<p style="margin-top: 24px">{hint}</p>
</body>
</html>
"""


def build_link_url(settings: Settings, link_path: str) -> str:
    return f"{str(settings.public_url).rstrip('/')}/open?{urlencode({'path': link_path}, safe='/')}"


def render_link_page(link_path: str, language: Language) -> str:
    return PAGE_TEMPLATE.format(
        language=language,
        app_url=escape(f"farelane://{link_path}"),
        button_title=BUTTON_TITLE.translate(language),
        hint=HINT.translate(language),
    )

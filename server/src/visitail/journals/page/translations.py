from gettext import GNUTranslations, NullTranslations
from io import BytesIO

from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po

from visitail.journals.page.assets import LOCALES_DIRECTORY
from visitail.languages import Language


def _compile_catalog(lang: Language) -> GNUTranslations:
    """Compile in memory, so that no .mo file can fall behind its source."""
    compiled_catalog = BytesIO()
    with (LOCALES_DIRECTORY / f"{lang}.po").open("rb") as file:
        write_mo(compiled_catalog, read_po(file))
    compiled_catalog.seek(0)
    return GNUTranslations(compiled_catalog)


TRANSLATIONS = {
    # The message ids are the English text.
    Language.EN: NullTranslations(),
    Language.FR: _compile_catalog(Language.FR),
    Language.ES: _compile_catalog(Language.ES),
}

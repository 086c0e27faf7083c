from app.application import create_app
from app.core.logging import configure_logging
from app.core.settings import Settings, load_settings

configure_logging()
app = create_app(load_settings(Settings))

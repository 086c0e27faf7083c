from app.application import create_app
from app.core.settings import Settings, load_settings

app = create_app(load_settings(Settings))

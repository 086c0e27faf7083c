"""Serves the built supervisor console."""

from pathlib import Path
from urllib.parse import urlsplit

from fastapi import FastAPI

from app.api.middleware import ResponseHeadersMiddleware


def build_content_security_policy(map_tile_url: str | None) -> str:
    image_sources = ["'self'", "blob:", "data:"]
    if map_tile_url:
        # A tile URL may start with Leaflet's subdomain placeholder.
        url = urlsplit(map_tile_url.replace("{s}", "*"))
        image_sources.append(f"{url.scheme}://{url.netloc}")
    directives = [
        "default-src 'self'",
        f"img-src {' '.join(image_sources)}",
        "font-src 'self' data:",
        # Element Plus and Leaflet position elements with `style` attributes.
        "style-src-attr 'unsafe-inline'",
        "object-src 'none'",
        "base-uri 'none'",
        "form-action 'self'",
        "frame-ancestors 'none'",
    ]
    return "; ".join(directives)


def create_backoffice_app(directory: Path, map_tile_url: str | None) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.frontend("/", directory=directory, fallback="index.html")
    app.add_middleware(
        ResponseHeadersMiddleware,
        headers={
            "Content-Security-Policy": build_content_security_policy(map_tile_url),
            "X-Content-Type-Options": "nosniff",
            "Referrer-Policy": "strict-origin",
            "Cache-Control": "no-cache",
        },
    )
    return app

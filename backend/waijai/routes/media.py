from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from waijai.enums import VideoRendition
from waijai.schemas.media import MediaQuery
from waijai.services.media.media_serving import build_rendition_response

# Clients receive these URLs whole and never build them, so the OpenAPI file leaves them out.
blueprint = APIBlueprint("media", __name__, enable_openapi=False)


@blueprint.get("/media/<uuid:video_id>/<any('720p', '360p', 'poster'):rendition>")
@blueprint.input(MediaQuery, location="query")
def get_rendition(video_id: UUID, rendition: VideoRendition, query_data: MediaQuery) -> Response:
    return build_rendition_response(video_id, rendition, query_data)

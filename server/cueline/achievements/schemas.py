from marshmallow import fields, validate

from cueline.achievements.definitions import AchievementCode
from cueline.core.schemas import Localized, RequestSchema, ResponseSchema


class EarnedAchievementSchema(ResponseSchema):
    code = fields.Enum(AchievementCode, by_value=True)
    title = Localized()
    condition = Localized()
    earned_at = fields.DateTime()


class AchievementSchema(ResponseSchema):
    code = fields.Enum(AchievementCode, by_value=True, attribute="achievement.code")
    title = Localized(attribute="achievement.title")
    condition = Localized(attribute="achievement.condition")
    target = fields.Integer(attribute="achievement.target")
    progress = fields.Integer()
    earned_at = fields.DateTime(allow_none=True)
    is_new = fields.Boolean(metadata={"description": "Earned and not yet revealed in the app."})


class SeenAchievementsRequestSchema(RequestSchema):
    codes = fields.List(
        fields.Enum(AchievementCode, by_value=True),
        required=True,
        validate=validate.Length(max=len(AchievementCode)),
    )

import { runSql } from '../support/database'
import { createPopulatedAccount } from '../support/populatedAccount'

beforeAll(async () => {
  await createPopulatedAccount()
  await runSql("insert into adverts (sponsor_name, headline, link_url) values ('Works', 'Belts', 'https://a.example')")
})

describe('the database', () => {
  it.each([
    ['update events set ends_at = starts_at', 'events_ends_after_start'],
    ["update events set ends_at = 'infinity'", 'events_times_finite'],
    ["update events set town = ' '", 'events_text_not_blank'],
    ["update models set year_to = 1970 where slug = '928'", 'models_year_range'],
    ["update models set year_to = 1988 where slug = '928-s4'", 'has cars outside the years 1987 to 1988'],
    ['update models set power_bhp = 0', 'models_figures_positive'],
    ["update models set hero_image_key = 'body-944'", 'hero_image_key'],
    ["delete from models where slug = '928-s4'", 'cars_model_id_models_id_fk'],
    ["update model_colours set hex = 'red'", 'model_colours_hex_format'],
    ['update performance_records set year_to = year_from - 1', 'performance_records_year_range'],
    ['update performance_records set top_speed_mph = -1', 'performance_records_figures_positive'],
    ["update performance_records set source = ''", 'performance_records_text_not_blank'],
    ["update adverts set link_url = 'http://a.example'", 'adverts_link_url_https'],
    ["update adverts set headline = repeat('x', 61)", 'adverts_headline_length'],
    ['update adverts set ends_at = starts_at', 'adverts_ends_after_start'],
    ["insert into article_category_mappings values ('Racing', 'racing')", 'article_category'],
    ["update profiles set role = 'admin'", 'profile_role'],
    ["update profiles set display_name = 'A'", 'profiles_display_name_length'],
    ['update auth_users set email = upper(email)', 'auth_users_email_lower_case'],
    ['update cars set year = 1992', 'year=1992 is outside the years'],
    ['update cars set mileage = 1000000', 'cars_mileage_range'],
    ['update cars set colour_id = gen_random_uuid()', 'cars_colour_belongs_to_model'],
    ["update cars set colour_id = gen_random_uuid(), colour_text = 'Teal'", 'cars_single_colour'],
    ['update car_photos set position = 8', 'car_photos_position_range'],
    ['update listings set price_gbp = 99', 'listings_price_range'],
    ['update listings set ends_at = null', 'listings_active_has_dates'],
    ["update reports set reason = ''", 'reports_reason_length'],
    ['update blocks set blocked_id = blocker_id', 'blocks_not_self'],
    ['update service_records set cost_pence = -1', 'service_records_cost_range'],
    ['update receipt_photos set position = 4', 'receipt_photos_position_range'],
  ])('refuses "%s"', async (statement, expectedMessage) => {
    await expect(runSql(statement)).rejects.toThrow(expectedMessage)
  })

  it('refuses a second open listing for a car', async () => {
    const columns = 'car_id, price_gbp, location_area, contact_method, contact_value'

    const insertion = runSql(`insert into listings (${columns}) select ${columns} from listings`)

    await expect(insertion).rejects.toThrow('listings_one_open_per_car')
  })
})

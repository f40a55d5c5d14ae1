# Hidden from children, with their plural, their derivatives, and any phrase, definition or
# etymology that contains them.
- name: restrictedWords
  words: >-
    anulingus, baisable, baiseur, baiseuse, baisodrome, baisouiller, bandaison, bandant, bandante,
    bicot, biroute, bite, biter, boche, bordel, bougnoul, bougnoule, bougnouliser, boxon, branlage,
    branlée, branlette, branleur, branleuse, bukkake, câlisse, catin, chagatte, chiant, chiante,
    chiasse, chibre, chier, chieur, chieuse, chinetoque, chintok, chiotte, chiure, conard, conasse,
    conchier, connard, connasse, conne, connerie, couille, couillon, couillonnade, couillonne,
    couillonner, couillu, cramouille, crouille, cul, cunnilingus, cyprine, déconner, démerder,
    dildo, emmerdant, emmerde, emmerdement, emmerder, emmerdeur, emmerdeuse, empaffé, empapaouter,
    enculade, enculage, enculée, encule, enculé, enculer, enculeur, enculeuse, enfoirée, enfoiré,
    enviander, fdp, fellation, fiotte, fist-fucking, foufoune, foufounette, foutoir, foutre,
    foutrement, fucker, fuck, fucking, gangbang, godemiché, godemichet, gouinasse, gouine,
    gourgandine, grognasse, hentai, imbaisable, lopette, lupanar, merde, merder, merdeuse, merdeux,
    merdier, merdique, merdouille, milf, mongolito, négresse, négrillonne, négrillon, négro,
    niakouée, niakoué, nibard, nichon, nique-ta-mère, niqué, niquer, niqueur, niqueuse, niquez, ntm,
    partouse, partouze, partouzer, partouzeur, pédé, pédoque, pétasse, pisser, pisseuse, polack,
    porno, pouffiasse, poufiasse, putain, putanat, putasse, putasserie, putasser, putassière,
    putassier, pute, putinerie, quéquette, radasse, rital, roubignole, roulure, roupette, roustons,
    salaud, salopard, saloperie, saloper, salope, salop, schleu, sextoy, sodomie, sodomiser,
    tabarnak, tafiole, tantouse, tantouze, tapiner, tapineuse, tarlouse, tarlouze, tepu, teub,
    teuch, teupu, travelo, tringler, triso, troncher, youpine, youpin, youtre, zboub, zeub, zgeg,
    zigounette, zob

# Hidden as headwords only: inside a text, the same spelling is often harmless.
- name: restrictedHeadwords
  words: >-
    allumeuse, baisage, baise-en-ville, baise, baisé, baisée, bamboula, bander mou, bistouquette,
    bitte, branler, braquemart, burne, camgirl, chaudasse, chiée, chleuh, cocu, con, débander, face
    de citron, face de craie, feuj, fion, fouf, foutu, gang bang, gang-bang, garce, gigolo, gode,
    gogol, golden shower, gorge profonde, gouiner, inverti, michetonneuse, mongolien, néné, nénés,
    niaque, nique, nude, orgie, pine, piner, pisse, pouffe, puter, queutard, queuter, rebaiser,
    rebeu, renoi, romanichel, roploplo, sale race, salopiaud, scato, schneck, se faire mettre,
    sidaïque, suçage, suce, suceur, suceuse, ta gueule, ta mère, tapin, tribade, triquard, triquer,
    trouducuter, turlute, turlutte, uraniste, zézette, zigouigoui, zizi

# A headword, definition, example or etymology that contains one of these is hidden from children.
# * stands for any ending.
- name: restrictedKeywords
  words: >-
    à caractère sexuel, abus* sexuellement, acte charnel, acte* sexuel*, activité* sexuel*,
    aphrodisiaque*, appellation injurieuse, appétit* sexuel*, attir* sexuellement, aventure*
    sexuel*, bdsm, bondage, bougnoul*, charnellement, coït*, commerce charnel, connotation sexuelle,
    copuler, couche avec, coucher avec, couillard, couillasse, couiller, cunnili*, dépucel*,
    désignation injurieuse, désir* sexuel*, ébat* sexuel*, ébats amoureux, échangis*, éjacul*, en
    érection, encul*, érogène*, érotique*, érotis*, érotoman*, excit* sexuellement, excitation
    sexuelle, expérience* sexuel*, faire l’amour, faisant l’amour, fait l’amour, fantasme* sexuel*,
    faveur* sexuel*, fellat*, femme* de mauvaise vie, femme* facile*, fille* de joie, fille*
    facile*, fille* publique*, fins sexuelles, font l’amour, fornicat*, forniqu*, injure adressée,
    injure homophobe, injure raciste, insulte à l’égard, insulte adressée, insulte antisémite,
    insulte désignant, insulte envers, insulte homophobe, insulte pour, insulte raciste, insulte
    sexiste, insulte visant, jeu* sexuel*, jouet* sexuel*, jouir sexuellement, jouissance sexuelle,
    libidineu*, lubricité, lubrique*, maison* close*, maison* de passe, maison* de tolérance,
    masturb*, membre viril, merdas*, merdeu*, merdicole, merdif*, merdigère, merdoie, merdouill*,
    merdoyer, merdum, mœurs dissolues, mœurs légères, nécrophili*, nègre, nègrerie, négrerie, nom
    injurieux, nymphoman*, objet* sexuel*, obsédé* sexuel*, onanis*, orgasm*, paraphili*,
    partenaire* sexuel*, pédérast*, pédoporno*, pénétr* sexuellement, pénétration anale, pénétration
    sexuelle, pénétration vaginale, pénètre sexuellement, perversion sexuelle, plaisir* charnel*,
    plaisir* sexuel*, porno*, porn, position* sexuel*, possé* sexuellement, pratique* sexuel*,
    prestation* sexuel*, prostitu*, proxén*, pulsion* sexuel*, rapport* charnel*, rapport* sexuel*,
    relation* charnel*, relation* sexuel*, sado-maso*, sadomaso*, salace*, salopement, satisf*
    sexuellement, satisfaction sexuelle, scatophil*, service* sexuel*, sexe anal, sexe oral,
    sexuellement attir*, sexuellement excit*, sodomi*, stimulation sexuelle, strip-teas*,
    striptease*, surnom injurieux, surnom péjoratif, terme de mépris, terme d’injure, terme
    insultant, terme offensant, terme* injurieux, terme* raciste*, travail* du sexe, une érection,
    vibromasseur*, vie sexuelle, zoophili*

# Neutral words of anatomy, health, prevention and history. Their main sense stays visible.
- name: allowedWords
  words: >-
    abstinence, accouplement, accoupler, adultère, amant, antisémite, antisémitisme, anus, asexuel,
    barbarie, bisexualité, bisexuel, chaste, chasteté, chauffard, circoncision, clitoris, collabo,
    consentement, contraceptif, contraception, cul-blanc, cul-de-four, cul-de-jatte, cul-de-lampe,
    cul-de-poule, cul-de-sac, culs-de-sac, éjaculation, érection, eunuque, fasciste, fécondation,
    fessée, fesse, flirt, fripouille, führer, gargouiller, gay, génital, hermaphrodite,
    hétérosexualité, hétérosexuel, homosexualité, homosexuel, homosexuelle, inceste, lesbienne,
    mandragore, métèque, mobylette, nazi, négrier, négritude, orientation sexuelle, paperasse,
    papier toilette, pardi, pédophile, pédophilie, pénis, pet, pipelette, poilu, prépuce,
    préservatif, puberté, pubis, racisme, raciste, raté, récré, rengorger, roter, sans-culotte,
    scrotum, sein, serviette hygiénique, sexe, sexualité, sexuellement, sexuel, sida, slip,
    snobisme, soutien-gorge, spermatozoïde, sperme, subterfuge, suppositoire, testicule, transgenre,
    utérus, vaginal, vagin, vaurien, verge, vierge, violer, violeur, viol, virginité, vulve

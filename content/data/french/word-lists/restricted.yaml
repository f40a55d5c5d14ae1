# Hidden from children, with their plural, their derivatives, and any phrase, definition or
# etymology that contains them.
- name: restrictedWords
  words: >-
    anulingus, baisable, baiseur, baiseuse, baisodrome, baisouiller, bandaison, bandant, bandante,
    bicot, biroute, bite, biter, boche, bordel, bougnoul, bougnoule, bougnouliser, boxon, branlage,
    branlée, branlette, branleur, branleuse, bukkake, câlisse, catin, chagatte, chiant, chiante,
    chiasse, chibre, chier, chieur, chieuse, chinetoque, chintok, chiotte, chiure, cocufier, conard,
    conasse, conchier, connard, connasse, conne, connerie, couille, couillon, couillonnade,
    couillonne, couillonner, couillu, cramouille, crouille, cul, cunnilingus, cyprine, déconner,
    démerder, dicklit, dildo, ducon, emmerdant, emmerde, emmerdement, emmerder, emmerdeur,
    emmerdeuse, empaffé, empapaouter, enconner, enculade, enculage, encule, enculé, enculée,
    enculer, enculeur, enculeuse, enfoiré, enfoirée, enjuiver, enviander, fdp, fellation, fiotte,
    fist-fucking, foufoune, foufounette, foutoir, foutre, foutrement, fuck, fucker, fucking,
    gangbang, godemiché, godemichet, gougnotte, gouinasse, gouine, gourgandine, grognasse, hentai,
    imbaisable, irrumation, juiverie, lopette, lupanar, merde, merder, merdeuse, merdeux, merdier,
    merdique, merdouille, milf, mongolito, moricaud, moricaude, moukère, mouquère, négresse,
    négrillon, négrillonne, négro, négroïde, négrophile, niakoué, niakouée, nibard, nichon, niqué,
    niquer, nique-ta-mère, niqueur, niqueuse, niquez, ntm, partouse, partouze, partouzer,
    partouzeur, pédé, pédoque, pétasse, pisser, pisseuse, polack, porno, pornographique, pouffiasse,
    poufiasse, putain, putanat, putasse, putasser, putasserie, putassier, putassière, pute,
    putinerie, quéquette, radasse, rital, roubignole, roulure, roupette, roustons, salaud, salop,
    salopard, salope, saloper, saloperie, schleu, sextoy, sguègue, sodomie, sodomiser, sodomite,
    squaw, tabarnak, tafiole, tantouse, tantouze, tapiner, tapineuse, tarlouse, tarlouze, tassepé,
    tepu, teub, teuch, teupu, travelo, tringler, triso, troncher, trouduc, youpin, youpine, youtre,
    zboub, zeub, zgeg, zigounette, zob

# Hidden as headwords only: inside a text, the same spelling is often harmless.
- name: restrictedHeadwords
  words: >-
    à la mord-moi-le-nœud, algolagnique, allumeuse, analiser, analisme, arabesse, arbi, asiate,
    auto-sexuel, autosexuel, back-room, baisage, baise, baisé, baisée, baise-en-ville, balasko,
    ballet bleu, ballet rose, bamboula, bande mou, bander mou, bandicon, bandouiller, barbiquet,
    bardache, barebacking, bébégouine, bique et bouc, bique-bouc, bistouquette, bitte, bizole,
    bordelentiel, bordélique, bordéliser, bordelliser, bouc et bique, bouducon, bouillav, bouillav’,
    bourreur de poule, branlé, branler, branlotin, braquemart, buccogénital, bullshiter, burne,
    cagole, calibristis, câlicer, callgirl, camgirl, cataglottisme, catamite, cato, char de marde,
    chaudasse, chaudepisse, chiantifique, chiare, chiaunid, chibrer, chié, chiée, chie-maigre,
    chieu, chieusser, chleu, chleuh, cinédologique, cispd, cockring, cocu, cocuage, colisser, con,
    cong, conniser, contre-crisser, contref…, cordom, couchotter, couillotin, culletage,
    cybersexuel, darkroom, débander, débandouiller, débordelliser, déburner, déconneur, déconneuse,
    déconniser, déconnomètre, déflorement, dégueulasser, demimolle, demi-vierge, désenconner,
    désengrosser, désentuber, diclit, double péné, dronification, éburner, engoder, engrosseur,
    éphébisme, escorteuse, être de la baise, être de montauban, exhib, face de citron, face de
    craie, face-sitting, faguette, faire la rue thubaneau, faire un finger, feuge, feuj, feujui,
    fils de la plage, findom, fion, fistage, fisteur, fisteuse, fouf, fourrer le chien, foutu,
    fricarelle, fricatrice, frout, frouter, fumelle, gamahucheur, gang bang, gang-bang, garce,
    gaytto, genderfuck, gestapette, gigolo, glory-hole, gloryhole, glottiner, gode, gode ceinture,
    gogol, golden shower, gorge profonde, gouère, gougnotage, gougnottage, gougnotterie, gouincourt,
    gouiner, goulou goulou, grognasserie, guerluchon, hétère, hormosessuel, inverti, jean-foutisme,
    je-ne-baise-plus, jeux de pensionnaires, kahba, klysmaphilie, lapousa, les briser menues,
    lesbiche, lezdom, macrelle, makoumè, makurae, maquerauter, marie-couche-toi-là, mélangiste,
    merdiel, michetonneuse, mollarder, mongolien, mulâtraille, mulâtre, mulâtresse, mulâtriser,
    nardinemouk, négricité, négrien, négrille, négrophage, néné, nénés, n’golo, niaque, nichonville,
    nique, nodocéphale, nodocéphalie, nude, orgiaquer, orgie, orthophallique, osti, pacm, pakpak,
    peaudecouiller, peau-rouge, pédésexuel, pédiophilie, pet de fouffe, phallophilie, phalloris,
    phallosophe, pinauculmettable, pinaucumettable, pine, piner, pipacul, pissant, pissatoire,
    pisse, pisse de chat, pisse-froid, pissefroid, pisse-mémé, pisse-mémère, pisserie, pisseur de
    pages, pisseux, pisse-vinaigre, pissoter, pissotière, pissotter, pissouille, pouffe, poule de
    luxe, priapée, priapéen, puter, queutage, queutard, queuter, rabouin, rabza, rahowa, ratonner,
    rebaiser, rebeu, rebranler, recâlisser, rectumisation, redébander, redéflorer, réengrosser,
    réentuber, refister, rengrosser, renoi, repignoler, repiner, requeuter, reséguer, respermer,
    romanichel, romano, roploplo, rosebud, sale race, salopiaud, sboub, scato, schneck, scopophilie,
    sculpter l’atmosphère, se faire mettre, sex on the beach, sexter, sgeg, sgueg, sidaïque, sirop
    de cordum, sissifier, sissy, spermatophagie, spermophagie, spornographie, stikini, suçage, suce,
    suceur, suceuse, ta gueule, ta gueule la mouette, ta mère, tagada tsouin tsouin, taper dans le
    nombril, tapin, tarba, tarte au poil, taspé, tchouk-tchouk, tebée, terre jaune, tétonnière,
    teubé, teu-cha, trannie, transkink, travelotte, tremper le biscuit, tribade, tribader, tribadie,
    triquard, triquer, trombinage, trouducuter, turlute, turlutte, uraniste, urolagne, urophile,
    vieux-conniser, vol de sexe, woubi, zentai, zézette, zgueg, zigouigoui, zizi, zizisky, zobette

# A headword, definition, example or etymology that contains one of these is hidden from children.
# * stands for any ending.
- name: restrictedKeywords
  words: >-
    à caractère sexuel, à forte poitrine, abus* sexuellement, acte charnel, acte* sexuel*, activité*
    sexuel*, amant* habile, aphrodisiaque*, appellation injurieuse, appétit* sexuel*, attir*
    sexuellement, aventure* sexuel*, bande de con, bdsm, bijou anal, bitch, bitchage, bitcher,
    bitchis*, bitchy, bondage, bougnoul*, câliss*, call-girl, candaulis*, caractère con, cessation
    de l’érection, charnellement, cispédé, cocu, cocue, cocufi*, coït*, commerce charnel,
    connotation sexuelle, copuler, couche avec, coucher avec, couillard, couillasse, couiller,
    cunnili*, débitch*, décocufi*, défloration d’une femme, démerd*, dénégrifi*, dépucel*, des cons,
    désenjuiv*, désignation injurieuse, désir* sexuel*, dévierg*, dévirginis*, double pénétration,
    ébat* sexuel*, ébats amoureux, échangis*, éjacul*, emmerd*, en érection, encul*, enjuiv*,
    érogène*, érotique*, érotis*, érotoman*, excit* sexuellement, excitation sexuelle, expérience*
    sexuel*, faire l’amour, faisant l’amour, fait l’amour, fantasme* sexuel*, faveur* sexuel*,
    fellat*, femme* de mauvaise vie, femme* de plaisir, femme* débauchée, femme* entretenue*, femme*
    facile*, fille* de joie, fille* facile*, fille* publique*, fins sexuelles, font l’amour,
    fornicat*, forniqu*, foutu, foutue, foutument, fuck*, gamahuch*, garce, glory hole, gougnot*,
    gros con, homoéroti*, homosexuel* actif*, homosexuel* passi*, indémerd*, injure adressée, injure
    homophobe, injure raciste, insulte à l’égard, insulte adressée, insulte antisémite, insulte
    désignant, insulte envers, insulte homophobe, insulte méprisante, insulte pour, insulte raciste,
    insulte sexiste, insulte utilisée, insulte visant, ithyphall*, jeu* sexuel*, jouet* sexuel*,
    jouir sexuellement, jouissance sexuelle, judéo-bolch*, judéo-maçon*, libidineu*, lieu* de
    débauche, lubricité, lubrique*, maison* close*, maison* de passe, maison* de tolérance,
    maquerell*, masturb*, maudit con, membre viril, merdas*, merdeu*, merdicole, merdif*, merdigère,
    merdoie, merdouill*, merdoyer, merdum, mœurs dissolues, mœurs légères, mon clitoris, mongoloïd*,
    nécrophili*, nègre, nègrerie, négrerie, négrifi*, négroïd*, négrophil*, noir ou immigré, nom
    injurieux, nymphoman*, objet* sexuel*, obsédé* sexuel*, onanis*, orgasm*, orgie* pédophil*,
    paraphili*, partenaire* sexuel*, partie* de jambes en l’air, pauv’ con, pauvre con, pédégouine,
    pédérast*, pédoporno*, pénétr* sexuellement, pénétration anale, pénétration sexuelle,
    pénétration vaginale, pénètre sexuellement, perversion sexuelle, petit con, plaisir anal,
    plaisir* charnel*, plaisir* sexuel*, plug anal, porn, porno*, position* sexuel*, possé*
    sexuellement, pov’ con, pratique* sexuel*, prestation* sexuel*, prostitu*, proxén*, pulsion*
    sexuel*, putacli*, qui est débauché*, rapport* charnel*, rapport* sexuel*, rebitch*, recocufi*,
    réenjuiv*, relation* charnel*, relation* sexuel*, remerd*, renégrifi*, sado-maso*, sadomaso*,
    salace*, sale con, salopement, satisf* sexuellement, satisfaction sexuelle, scatophil*, service*
    sexuel*, sex friend, sexe anal, sexe oral, sex-friend, sexomane, sexting, sexuellement attir*,
    sexuellement excit*, sodomi*, starfuck*, stimulation sexuelle, strip-teas*, striptease*, surnom
    injurieux, surnom péjoratif, tabarna*, terme de mépris, terme d’injure, terme* injurieux, terme
    insultant, terme offensant, terme* raciste*, ton clitoris, transgouin*, transpédé*, travail* du
    sexe, triolis*, un con, une érection, vibromasseur*, vie fétichiste, vie sexuelle, vieux con,
    zoophili*

# Neutral words of anatomy, health, prevention and history, and harmless informal words. Their main
# sense stays visible unless it has a vulgar label or contains one of restrictedWords.
- name: allowedWords
  words: >-
    abstinence, accouplement, accoupler, adultère, alpaguer, amant, amocher, antisémite,
    antisémitisme, anus, arriviste, asexuel, b, baffe, bafouille, bâfrer, balèze, barbarie, barber,
    bassesse, baston, bastringue, bavasser, benêt, berzingue, biffeton, bifton, bisexualité,
    bisexuel, bizut, bobard, bombyx disparate, bougnat, bougre, bourgeoise, bureaucrate, c, cabot,
    calé, canaille, canard siffleur, canular, castré, césar, chaste, chasteté, chauffard, chauvin,
    chenapan, chicane, cinoche, circoncision, clébard, clinquant, clitoris, col de l’utérus,
    collabo, compromission, consentement, contraceptif, contraception, coquin, coquine, cordon
    spermatique, coupe menstruelle, crève, critiquer, cuistance, cul-blanc, cul-de-four,
    cul-de-jatte, cul-de-lampe, cul-de-poule, cul-de-sac, culotté, culs-de-sac, cyberharcèlement,
    débraillé, dégaine, éjaculation, endiablé, érection, esgourde, eunuque, fasciste, fastoche,
    fayot, fécondation, feignant, fesse, fessée, fesser, fessier, fissa, flingue, flirt, flonflon,
    fortiche, fourbi, frichti, fripouille, führer, furibard, galérer, gamberger, gargouiller, gay,
    genièvre, génital, godasse, goupiller, grolle, hantise, hermaphrodite, hétérosexualité,
    hétérosexuel, homo, homosexualité, homosexuel, homosexuelle, hyper, imbécile, inceste, indic,
    instit, jeunot, lagopède alpin, laïus, lampée, lesbienne, liquette, m, macchabée, mâchouiller,
    magner, maladie vénérienne, mandragore, maraud, mariole, marre, matos, médecine générale,
    métèque, mitrailleur, mobylette, mouflet, moufter, mutilation génitale féminine, nada, nazi,
    négrier, négritude, nigaud, œstradiol, orientation sexuelle, oto-rhino, p, paluche, paperasse,
    paperasserie, papier toilette, pardi, patois, pédophile, pédophilie, pendouiller, pénis, pet,
    péter, pétoche, peuh, pingre, pioncer, pipelette, pique-niqué, pique-niquer, pique-niqueur,
    pique-niqueuse, planquer, plumard, pogne, pognon, poilu, politicien, poltron, popote, prépuce,
    préservatif, profiteur, puberté, pubis, racisme, raciste, ramassis, rapidos, raté, récré,
    rengorger, rogne, roter, roupillon, sans-culotte, scrotum, séant, sein, serviette hygiénique,
    sexe, sexualité, sexuel, sexuellement, sida, slip, snob, snobisme, soutien-gorge, spermatozoïde,
    sperme, subterfuge, suppositoire, tambouille, tampon hygiénique, téloche, testicule, thune, tif,
    transgenre, travesti, tube séminifère, tutu, underground, urogénital, utérus, vagabond, vagin,
    vaginal, valoche, vaurien, verge, vésicule séminale, vierge, viol, violer, violeur, virginité,
    vulve, X, zef, zinzin

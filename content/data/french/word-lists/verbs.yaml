# Compound tenses take être.
- name: etreOnly
  words: >-
    advenir, aller, arriver, décéder, devenir, échoir, intervenir, issir, mourir, naître, obvenir,
    partir, parvenir, prédécéder, provenir, raller, redevenir, renaître, repartir, rester, retomber,
    revenir, survenir, venir

# Être is usual. Avoir serves a transitive use or another sense.
- name: etreThenAvoir
  words: >-
    accourir, apparaître, demeurer, descendre, éclore, entrer, monter, passer, réapparaître,
    redescendre, remonter, rentrer, ressortir, retourner, sortir, tomber

# Avoir is usual, and être is also correct.
- name: avoirThenEtre
  words: >-
    choir, convenir, déchoir, disconvenir, paraître, reparaître, repasser, ressusciter, trépasser

# Used only with a reflexive pronoun in today's French.
- name: pronominalOnly
  words: >-
    absenter, abstenir, accouder, accroupir, acoquiner, adonner, affairer, agenouiller, amouracher,
    arroger, autodétruire, autoproclamer, autosuffire, avérer, bagarrer, biler, blottir, carapater,
    contorsionner, contreficher, dédire, démener, démerder, déprendre, désister, ébattre, ébrouer,
    écrier, écrouler, efforcer, égosiller, emparer, empiffrer, empresser, enfuir, enquérir,
    ensuivre, enticher, entraider, entre-tuer, entretuer, envoler, époumoner, éprendre, esclaffer,
    escrimer, évader, évanouir, évertuer, exclamer, extasier, fier, formaliser, gargariser, gausser,
    goinfrer, gourer, immiscer, ingénier, insurger, lamenter, magner, marrer, méfier, méprendre,
    moquer, morfondre, mutiner, obstiner, pâmer, parjurer, pavaner, prélasser, prosterner, raviser,
    rebeller, rebiffer, récrier, recroqueviller, réfugier, réincarner, rengorger, repentir,
    ressouvenir, souvenir, suicider, tapir, targuer, trémousser, vautrer, volatiliser

# Often pronominal. An entry whose text has « se » before its headword needs no mention here.
- name: pronominalUse
  words: >-
    abandonner, abattre, abîmer, abriter, accorder, accrocher, acharner, acheter, adapter, adresser,
    agir, agiter, aider, aimer, allonger, allumer, améliorer, amuser, apercevoir, appeler,
    appliquer, approcher, appuyer, arranger, arrêter, asseoir, assurer, attacher, attaquer,
    attendre, avancer, baigner, baisser, balader, balancer, battre, blesser, briser, brosser,
    brûler, cacher, calmer, casser, changer, charger, chauffer, coiffer, comporter, comprendre,
    concentrer, conduire, confier, connaître, consacrer, contenter, coucher, couper, couvrir,
    croire, croiser, débarrasser, débattre, débrouiller, décider, défendre, déguiser, dépêcher,
    déplacer, dérouler, déshabiller, détendre, développer, diriger, disputer, distinguer, donner,
    doucher, douter, échapper, écraser, élever, éloigner, embrasser, endormir, énerver, enfermer,
    enfoncer, engager, ennuyer, entendre, entraîner, épanouir, essuyer, éteindre, étendre, étonner,
    excuser, expliquer, exprimer, fâcher, faire, fatiguer, fermer, forcer, former, gratter,
    habiller, habituer, hâter, imposer, informer, inquiéter, inscrire, installer, intéresser,
    interroger, jeter, lancer, laver, lever, libérer, maquiller, marier, mêler, mettre, montrer,
    moucher, mouiller, nommer, nourrir, noyer, occuper, opposer, organiser, ouvrir, passer, payer,
    peigner, pencher, perdre, placer, plaindre, porter, poser, précipiter, prendre, préparer,
    présenter, presser, produire, promener, protéger, quitter, rappeler, rapprocher, raser,
    rassembler, rassurer, réchauffer, reconnaître, régaler, regarder, réjouir, relever, remettre,
    rencontrer, rendre, renseigner, reposer, retenir, retirer, retourner, retrouver, réunir,
    réveiller, salir, sauver, sécher, sentir, séparer, serrer, servir, situer, soigner, soucier,
    taire, tenir, terminer, tourner, transformer, tromper, trouver, tuer, unir, vanter, venger, voir

# Take « se » only in a set phrase (« s'en aller », « il se peut ») or in simple tenses (« se
# mourir »).
- name: noPronominalUse
  words: >-
    aller, arriver, avoir, devenir, être, falloir, mourir, naître, neiger, partir, pleuvoir,
    pouvoir, rester, revenir, tomber, venir

# The reflexive pronoun is an indirect object: « elles se sont parlé ».
- name: indirectPronoun
  words: >-
    acheter, approprier, arroger, autosuffire, complaire, convenir, demander, déplaire, écrire,
    figurer, imaginer, mentir, nuire, parler, permettre, plaire, procurer, promettre, rappeler,
    remémorer, reprocher, ressembler, rire, sourire, succéder, suffire, survivre, téléphoner

# The past participle has no feminine and no plural.
- name: invariableParticiple
  words: >-
    abonder, accéder, adhérer, agir, appartenir, atterrir, autosuffire, bâiller, bavarder, béer,
    bénéficier, boiter, bondir, briller, circuler, coïncider, collaborer, complaire, consister,
    contribuer, coopérer, correspondre, déjeuner, déplaire, dîner, dormir, durer, équivaloir, errer,
    éternuer, être, évoluer, exister, faillir, flâner, fonctionner, frémir, frissonner, gambader,
    grelotter, hésiter, insister, jaillir, jouir, luire, lutter, marcher, mentir, nuire, participer,
    persévérer, persister, plaire, pouvoir, procéder, profiter, progresser, réagir, régner, reluire,
    résider, résister, ressembler, rigoler, rire, ronfler, ronronner, scintiller, sembler, songer,
    sourire, succéder, suffire, surgir, sursauter, survivre, tarder, tousser, trembler, tricher,
    triompher, voyager

# Lefff has a wrong stem. The forms come from Wiktionnaire, or by analogy.
- name: wrongInLefff
  words: >-
    bêcheveter, bégueter, caleter, enamourer, fileter, moufeter, raller

# No elision: « je hais ».
- name: aspiratedH
  words: >-
    habler, hâbler, hacher, hachurer, haïr, haler, hâler, haleter, hancher, handicaper, hannetonner,
    hanter, happer, haranguer, harasser, harceler, harder, harnacher, harper, harponner, hasarder,
    hâter, haubaner, hausser, haver, héler, hennir, hercher, hérisser, hérissonner, herscher,
    herser, heurter, hiérarchiser, hisser, hocher, hongrer, hongroyer, honnir, hoqueter, hotter,
    houblonner, houer, houillifier, houpper, hourder, houspiller, housser, houssiner, hucher, huer,
    hululer, humer, hurler

# The subject is the impersonal « il ».
- name: impersonal
  words: >-
    brouillasser, bruiner, brumasser, brumer, crachiner, falloir, neigeoter, neiger, pleuvasser,
    pleuviner, pleuvioter, pleuvoir, pleuvoter, pluviner, reneiger, repleuvoir, venter

# Used only in the third person, singular and plural.
- name: thirdPersonOnly
  words: >-
    advenir, découler, échoir, ensuivre, incomber, pleuvoir, résulter
